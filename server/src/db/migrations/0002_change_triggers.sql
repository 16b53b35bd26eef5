-- Triggers only record that a row changed. No rule lives in SQL.
CREATE TRIGGER `job_postings_touched` BEFORE UPDATE ON `job_postings` FOR EACH ROW
	SET NEW.`updated_at` = GREATEST(UTC_TIMESTAMP(3), OLD.`updated_at` + INTERVAL 1000 MICROSECOND);
