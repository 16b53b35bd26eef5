-- Triggers only record that a row changed. No rule lives in SQL.
CREATE TRIGGER `job_postings_touched` BEFORE UPDATE ON `job_postings` FOR EACH ROW
	SET NEW.`updated_at` = GREATEST(UTC_TIMESTAMP(3), OLD.`updated_at` + INTERVAL 1000 MICROSECOND);
--> statement-breakpoint
INSERT INTO `change_marks` (`name`, `seq`) VALUES ('stamped', 0), ('settled', 0);
--> statement-breakpoint
CREATE TRIGGER `job_postings_inserted` AFTER INSERT ON `job_postings` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('job', NEW.`id`, NULL);
--> statement-breakpoint
CREATE TRIGGER `job_postings_updated` AFTER UPDATE ON `job_postings` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('job', NEW.`id`, NULL);
--> statement-breakpoint
CREATE TRIGGER `job_postings_deleted` AFTER DELETE ON `job_postings` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('job', OLD.`id`, NULL);
--> statement-breakpoint
CREATE TRIGGER `applications_inserted` AFTER INSERT ON `applications` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', NEW.`id`, NEW.`worker_id`);
--> statement-breakpoint
CREATE TRIGGER `applications_updated` AFTER UPDATE ON `applications` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', NEW.`id`, NEW.`worker_id`);
--> statement-breakpoint
CREATE TRIGGER `applications_deleted` AFTER DELETE ON `applications` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', OLD.`id`, OLD.`worker_id`);
--> statement-breakpoint
CREATE TRIGGER `work_reports_inserted` AFTER INSERT ON `work_reports` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', NEW.`application_id`, NULL);
--> statement-breakpoint
CREATE TRIGGER `work_reports_updated` AFTER UPDATE ON `work_reports` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', NEW.`application_id`, NULL);
--> statement-breakpoint
CREATE TRIGGER `work_reports_deleted` AFTER DELETE ON `work_reports` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', OLD.`application_id`, NULL);
--> statement-breakpoint
CREATE TRIGGER `report_steps_inserted` AFTER INSERT ON `report_steps` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', NEW.`application_id`, NULL);
--> statement-breakpoint
CREATE TRIGGER `report_steps_updated` AFTER UPDATE ON `report_steps` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', NEW.`application_id`, NULL);
--> statement-breakpoint
CREATE TRIGGER `report_steps_deleted` AFTER DELETE ON `report_steps` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', OLD.`application_id`, NULL);
--> statement-breakpoint
CREATE TRIGGER `notices_inserted` AFTER INSERT ON `notices` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('notice', NEW.`id`, NEW.`worker_id`);
--> statement-breakpoint
CREATE TRIGGER `notices_updated` AFTER UPDATE ON `notices` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('notice', NEW.`id`, NEW.`worker_id`);
--> statement-breakpoint
CREATE TRIGGER `notices_deleted` AFTER DELETE ON `notices` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('notice', OLD.`id`, OLD.`worker_id`);
--> statement-breakpoint
CREATE TRIGGER `pay_requests_inserted` AFTER INSERT ON `pay_requests` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('pay_request', NEW.`id`, NEW.`worker_id`);
--> statement-breakpoint
CREATE TRIGGER `pay_requests_updated` AFTER UPDATE ON `pay_requests` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('pay_request', NEW.`id`, NEW.`worker_id`);
--> statement-breakpoint
CREATE TRIGGER `pay_requests_deleted` AFTER DELETE ON `pay_requests` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('pay_request', OLD.`id`, OLD.`worker_id`);
--> statement-breakpoint
CREATE TRIGGER `workers_inserted` AFTER INSERT ON `workers` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('worker', NEW.`id`, NEW.`id`);
--> statement-breakpoint
CREATE TRIGGER `workers_updated` AFTER UPDATE ON `workers` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('worker', NEW.`id`, NEW.`id`);
--> statement-breakpoint
CREATE TRIGGER `workers_deleted` AFTER DELETE ON `workers` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('worker', OLD.`id`, OLD.`id`);
--> statement-breakpoint
CREATE TRIGGER `worker_sessions_deleted` AFTER DELETE ON `worker_sessions` FOR EACH ROW
	INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('worker', OLD.`worker_id`, OLD.`worker_id`);
--> statement-breakpoint
CREATE TRIGGER `job_postings_renamed` AFTER UPDATE ON `job_postings` FOR EACH ROW
	IF NEW.`id` <> OLD.`id` THEN
		INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('job', OLD.`id`, NULL);
	END IF;
--> statement-breakpoint
CREATE TRIGGER `job_postings_opened` AFTER INSERT ON `job_postings` FOR EACH ROW
	IF NEW.`status` = 'open' THEN
		INSERT INTO `job_openings` (`job_id`) VALUES (NEW.`id`);
	END IF;
--> statement-breakpoint
CREATE TRIGGER `job_postings_reopened` AFTER UPDATE ON `job_postings` FOR EACH ROW
	IF NEW.`status` = 'open' AND OLD.`status` <> 'open' THEN
		INSERT INTO `job_openings` (`job_id`) VALUES (NEW.`id`);
	END IF;
