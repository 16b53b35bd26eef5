
/*!40101 SET @OLD_CHARACTER_SET_CLIENT=@@CHARACTER_SET_CLIENT */;
/*!40101 SET @OLD_CHARACTER_SET_RESULTS=@@CHARACTER_SET_RESULTS */;
/*!40101 SET @OLD_COLLATION_CONNECTION=@@COLLATION_CONNECTION */;
/*!50503 SET NAMES utf8mb4 */;
/*!40103 SET @OLD_TIME_ZONE=@@TIME_ZONE */;
/*!40103 SET TIME_ZONE='+00:00' */;
/*!40014 SET @OLD_UNIQUE_CHECKS=@@UNIQUE_CHECKS, UNIQUE_CHECKS=0 */;
/*!40014 SET @OLD_FOREIGN_KEY_CHECKS=@@FOREIGN_KEY_CHECKS, FOREIGN_KEY_CHECKS=0 */;
/*!40101 SET @OLD_SQL_MODE=@@SQL_MODE, SQL_MODE='NO_AUTO_VALUE_ON_ZERO' */;
/*!40111 SET @OLD_SQL_NOTES=@@SQL_NOTES, SQL_NOTES=0 */;
DROP TABLE IF EXISTS `agency_settings`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `agency_settings` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `minimum_wage` int NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `agency_settings` VALUES ('agency',1250);
DROP TABLE IF EXISTS `applications`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `applications` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `worker_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `job_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `message` varchar(200) COLLATE utf8mb4_bin DEFAULT NULL,
  `status` enum('pending','hired','rejected','withdrawn','cancelled_by_agency') COLLATE utf8mb4_bin NOT NULL DEFAULT 'pending',
  `report_state` enum('none','arrived','on_break','working','report_pending','completed') COLLATE utf8mb4_bin NOT NULL DEFAULT 'none',
  `created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
  `decided_at` datetime(3) DEFAULT NULL,
  `no_show_at` datetime(3) DEFAULT NULL,
  `settled_status` enum('pending','hired','rejected','withdrawn','cancelled_by_agency') COLLATE utf8mb4_bin DEFAULT NULL,
  `settled_terms` mediumtext COLLATE utf8mb4_bin,
  `sent_details` text COLLATE utf8mb4_bin,
  `reminded_at` datetime(3) DEFAULT NULL,
  `agreed_terms` mediumtext COLLATE utf8mb4_bin,
  `acknowledged_terms` mediumtext COLLATE utf8mb4_bin,
  `hired_wage` int DEFAULT NULL,
  `due_at` datetime(3) DEFAULT NULL,
  `shift_start` datetime(3) DEFAULT NULL,
  `reported_at` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `applications_worker` (`worker_id`,`shift_start`),
  KEY `applications_job` (`job_id`,`worker_id`),
  KEY `applications_queue` (`status`,`shift_start`,`job_id`),
  KEY `applications_record` (`worker_id`,`status`,`report_state`,`shift_start`,`no_show_at`),
  KEY `applications_status_start` (`status`,`shift_start`),
  KEY `applications_unreported` (`status`,`report_state`,`no_show_at`,`shift_start`),
  KEY `applications_reported` (`worker_id`,`reported_at`,`status`),
  KEY `applications_due` (`due_at`),
  CONSTRAINT `applications_job_id_job_postings_id_fk` FOREIGN KEY (`job_id`) REFERENCES `job_postings` (`id`),
  CONSTRAINT `applications_worker_id_workers_id_fk` FOREIGN KEY (`worker_id`) REFERENCES `workers` (`id`),
  CONSTRAINT `applications_created_at_valid` CHECK (((month(`created_at`) * dayofmonth(`created_at`)) > 0)),
  CONSTRAINT `applications_decided_at_valid` CHECK (((month(`decided_at`) * dayofmonth(`decided_at`)) > 0)),
  CONSTRAINT `applications_report_state_valid` CHECK ((`report_state` <> _utf8mb4'')),
  CONSTRAINT `applications_status_valid` CHECK ((`status` <> _utf8mb4''))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `applications` VALUES ('01a2f247-1f91-7487-afe3-a7cab2cbc862','01a2f247-1db1-7285-9291-39f284aef12a','01a2f247-1f17-72cb-8270-57e6bf721195','よろしくお願いします。','hired','completed','2027-01-07 03:00:00.000','2027-01-07 03:00:00.000',NULL,'hired','{\"title\":\"展示会の受付\",\"workDate\":\"2027-01-08\",\"startTime\":\"09:00\",\"endTime\":\"17:00\",\"breakMinutes\":60,\"meetingTime\":\"08:40\",\"hourlyWage\":1500,\"travelAllowance\":500,\"siteName\":\"Kyobashi Exhibition Hall\",\"address\":\"\",\"lat\":35.681236,\"lng\":139.767125,\"meetingPoint\":\"Staff entrance, floor B1\",\"dressCode\":\"Dark suit, flat shoes\",\"bring\":\"Photo ID, pen\",\"description\":\"Greet visitors, scan tickets and hand out floor maps.\"}',NULL,NULL,'{\"title\":\"展示会の受付\",\"workDate\":\"2027-01-08\",\"startTime\":\"09:00\",\"endTime\":\"17:00\",\"breakMinutes\":60,\"meetingTime\":\"08:40\",\"hourlyWage\":1500,\"travelAllowance\":500,\"siteName\":\"Kyobashi Exhibition Hall\",\"address\":\"\",\"lat\":35.681236,\"lng\":139.767125,\"meetingPoint\":\"Staff entrance, floor B1\",\"dressCode\":\"Dark suit, flat shoes\",\"bring\":\"Photo ID, pen\",\"description\":\"Greet visitors, scan tickets and hand out floor maps.\"}','{\"title\":\"展示会の受付\",\"workDate\":\"2027-01-08\",\"startTime\":\"09:00\",\"endTime\":\"17:00\",\"breakMinutes\":60,\"meetingTime\":\"08:40\",\"hourlyWage\":1500,\"travelAllowance\":500,\"siteName\":\"Kyobashi Exhibition Hall\",\"address\":\"\",\"lat\":35.681236,\"lng\":139.767125,\"meetingPoint\":\"Staff entrance, floor B1\",\"dressCode\":\"Dark suit, flat shoes\",\"bring\":\"Photo ID, pen\",\"description\":\"Greet visitors, scan tickets and hand out floor maps.\"}',1500,NULL,'2027-01-08 00:00:00.000','2027-01-08 08:25:00.000'),('01a2f247-206e-722b-9345-392222ba3161','01a2f247-1db1-7285-9291-39f284aef12a','01a2f247-1ffe-72c0-9f1f-e65e15083994','よろしくお願いします。','hired','none','2027-01-07 03:00:00.000','2027-01-07 03:00:00.000',NULL,'hired','{\"title\":\"Night parcel sorting\",\"workDate\":\"2027-01-10\",\"startTime\":\"22:00\",\"endTime\":\"06:00\",\"breakMinutes\":60,\"meetingTime\":null,\"hourlyWage\":1600,\"travelAllowance\":0,\"siteName\":\"Kyobashi Exhibition Hall\",\"address\":\"\",\"lat\":35.681236,\"lng\":139.767125,\"meetingPoint\":\"Staff entrance, floor B1\",\"dressCode\":\"Dark suit, flat shoes\",\"bring\":\"Photo ID, pen\",\"description\":\"Greet visitors, scan tickets and hand out floor maps.\"}','Gate 3, by the blue tent',NULL,'{\"title\":\"Night parcel sorting\",\"workDate\":\"2027-01-10\",\"startTime\":\"22:00\",\"endTime\":\"06:00\",\"breakMinutes\":60,\"meetingTime\":null,\"hourlyWage\":1500,\"travelAllowance\":0,\"siteName\":\"Kyobashi Exhibition Hall\",\"address\":\"\",\"lat\":35.681236,\"lng\":139.767125,\"meetingPoint\":\"Staff entrance, floor B1\",\"dressCode\":\"Dark suit, flat shoes\",\"bring\":\"Photo ID, pen\",\"description\":\"Greet visitors, scan tickets and hand out floor maps.\"}','{\"title\":\"Night parcel sorting\",\"workDate\":\"2027-01-10\",\"startTime\":\"22:00\",\"endTime\":\"06:00\",\"breakMinutes\":60,\"meetingTime\":null,\"hourlyWage\":1500,\"travelAllowance\":0,\"siteName\":\"Kyobashi Exhibition Hall\",\"address\":\"\",\"lat\":35.681236,\"lng\":139.767125,\"meetingPoint\":\"Staff entrance, floor B1\",\"dressCode\":\"Dark suit, flat shoes\",\"bring\":\"Photo ID, pen\",\"description\":\"Greet visitors, scan tickets and hand out floor maps.\"}',1600,'2027-01-10 21:00:00.001','2027-01-10 13:00:00.000',NULL),('01a2f247-2112-77ce-9c31-39abd0643410','01a2f247-1db1-7285-9291-39f284aef12a','01a2f247-20b6-74c0-98ac-cba990bcc072','よろしくお願いします。','pending','none','2027-01-07 03:00:00.000',NULL,NULL,'pending','{\"title\":\"Trade fair reception\",\"workDate\":\"2027-01-14\",\"startTime\":\"09:00\",\"endTime\":\"17:00\",\"breakMinutes\":60,\"meetingTime\":null,\"hourlyWage\":1500,\"travelAllowance\":0,\"siteName\":\"Kyobashi Exhibition Hall\",\"address\":\"\",\"lat\":35.681236,\"lng\":139.767125,\"meetingPoint\":\"Staff entrance, floor B1\",\"dressCode\":\"Dark suit, flat shoes\",\"bring\":\"Photo ID, pen\",\"description\":\"Greet visitors, scan tickets and hand out floor maps.\"}',NULL,NULL,NULL,NULL,NULL,NULL,'2027-01-14 00:00:00.000',NULL);
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `applications_inserted` AFTER INSERT ON `applications` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', NEW.`id`, NEW.`worker_id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `applications_updated` AFTER UPDATE ON `applications` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', NEW.`id`, NEW.`worker_id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `applications_deleted` AFTER DELETE ON `applications` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', OLD.`id`, OLD.`worker_id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
DROP TABLE IF EXISTS `audit_log`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `audit_log` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `at` datetime(3) NOT NULL,
  `actor_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `actor_name` varchar(100) COLLATE utf8mb4_bin NOT NULL,
  `action` varchar(32) COLLATE utf8mb4_bin NOT NULL,
  `subject` varchar(32) COLLATE utf8mb4_bin NOT NULL,
  `subject_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `parent_id` varchar(36) COLLATE utf8mb4_bin DEFAULT NULL,
  `label` text COLLATE utf8mb4_bin NOT NULL,
  `changes` mediumtext COLLATE utf8mb4_bin NOT NULL,
  `reason` text COLLATE utf8mb4_bin,
  PRIMARY KEY (`id`),
  KEY `audit_log_subject` (`subject`,`id`),
  KEY `audit_log_record` (`subject_id`),
  KEY `audit_log_parent` (`parent_id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `audit_log` VALUES ('01a2f247-1e32-71bc-84bd-b5c857b6c53a','2027-01-07 03:00:00.000','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','Kudo Haru','edited','settings','agency',NULL,'','[{\"field\":\"minimumWage\",\"from\":1226,\"to\":1250}]',NULL),('01a2f247-1e7f-749a-b674-d33f486d500f','2027-01-07 03:00:00.000','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','Kudo Haru','added','site','01a2f247-1e72-742d-8e10-31a4b2b10260',NULL,'京橋ホール','[{\"field\":\"siteName\",\"from\":null,\"to\":\"京橋ホール\"},{\"field\":\"lat\",\"from\":null,\"to\":35.6766},{\"field\":\"lng\",\"from\":null,\"to\":139.7701}]',NULL),('01a2f247-1f26-7153-8c9e-5090c1e8e6e9','2027-01-07 03:00:00.000','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','Kudo Haru','added','posting','01a2f247-1f17-72cb-8270-57e6bf721195',NULL,'展示会の受付 · 2027-01-08','[{\"field\":\"title\",\"from\":null,\"to\":\"展示会の受付\"},{\"field\":\"category\",\"from\":null,\"to\":\"event_staff\"},{\"field\":\"workDate\",\"from\":null,\"to\":\"2027-01-08\"},{\"field\":\"startTime\",\"from\":null,\"to\":\"09:00\"},{\"field\":\"endTime\",\"from\":null,\"to\":\"17:00\"},{\"field\":\"breakMinutes\",\"from\":null,\"to\":60},{\"field\":\"meetingTime\",\"from\":null,\"to\":\"08:40\"},{\"field\":\"hourlyWage\",\"from\":null,\"to\":1500},{\"field\":\"travelAllowance\",\"from\":null,\"to\":500},{\"field\":\"siteName\",\"from\":null,\"to\":\"Kyobashi Exhibition Hall\"},{\"field\":\"lat\",\"from\":null,\"to\":35.681236},{\"field\":\"lng\",\"from\":null,\"to\":139.767125},{\"field\":\"meetingPoint\",\"from\":null,\"to\":\"Staff entrance, floor B1\"},{\"field\":\"dressCode\",\"from\":null,\"to\":\"Dark suit, flat shoes\"},{\"field\":\"bring\",\"from\":null,\"to\":\"Photo ID, pen\"},{\"field\":\"description\",\"from\":null,\"to\":\"Greet visitors, scan tickets and hand out floor maps.\"},{\"field\":\"slotsTotal\",\"from\":null,\"to\":3},{\"field\":\"applyDeadline\",\"from\":null,\"to\":\"2027-01-08T00:00:00.000Z\"}]',NULL),('01a2f247-2019-7382-862a-3f8d221336ee','2027-01-07 03:00:00.000','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','Kudo Haru','added','posting','01a2f247-1ffe-72c0-9f1f-e65e15083994',NULL,'Night parcel sorting · 2027-01-10','[{\"field\":\"title\",\"from\":null,\"to\":\"Night parcel sorting\"},{\"field\":\"category\",\"from\":null,\"to\":\"light_work\"},{\"field\":\"workDate\",\"from\":null,\"to\":\"2027-01-10\"},{\"field\":\"startTime\",\"from\":null,\"to\":\"22:00\"},{\"field\":\"endTime\",\"from\":null,\"to\":\"06:00\"},{\"field\":\"breakMinutes\",\"from\":null,\"to\":60},{\"field\":\"hourlyWage\",\"from\":null,\"to\":1500},{\"field\":\"travelAllowance\",\"from\":null,\"to\":0},{\"field\":\"siteName\",\"from\":null,\"to\":\"Kyobashi Exhibition Hall\"},{\"field\":\"lat\",\"from\":null,\"to\":35.681236},{\"field\":\"lng\",\"from\":null,\"to\":139.767125},{\"field\":\"meetingPoint\",\"from\":null,\"to\":\"Staff entrance, floor B1\"},{\"field\":\"dressCode\",\"from\":null,\"to\":\"Dark suit, flat shoes\"},{\"field\":\"bring\",\"from\":null,\"to\":\"Photo ID, pen\"},{\"field\":\"description\",\"from\":null,\"to\":\"Greet visitors, scan tickets and hand out floor maps.\"},{\"field\":\"slotsTotal\",\"from\":null,\"to\":3},{\"field\":\"applyDeadline\",\"from\":null,\"to\":\"2027-01-10T13:00:00.000Z\"}]',NULL),('01a2f247-20d6-753a-9bda-cf0913c383d7','2027-01-07 03:00:00.000','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','Kudo Haru','added','posting','01a2f247-20b6-74c0-98ac-cba990bcc072',NULL,'Trade fair reception · 2027-01-14','[{\"field\":\"title\",\"from\":null,\"to\":\"Trade fair reception\"},{\"field\":\"category\",\"from\":null,\"to\":\"event_staff\"},{\"field\":\"workDate\",\"from\":null,\"to\":\"2027-01-14\"},{\"field\":\"startTime\",\"from\":null,\"to\":\"09:00\"},{\"field\":\"endTime\",\"from\":null,\"to\":\"17:00\"},{\"field\":\"breakMinutes\",\"from\":null,\"to\":60},{\"field\":\"hourlyWage\",\"from\":null,\"to\":1500},{\"field\":\"travelAllowance\",\"from\":null,\"to\":0},{\"field\":\"siteName\",\"from\":null,\"to\":\"Kyobashi Exhibition Hall\"},{\"field\":\"lat\",\"from\":null,\"to\":35.681236},{\"field\":\"lng\",\"from\":null,\"to\":139.767125},{\"field\":\"meetingPoint\",\"from\":null,\"to\":\"Staff entrance, floor B1\"},{\"field\":\"dressCode\",\"from\":null,\"to\":\"Dark suit, flat shoes\"},{\"field\":\"bring\",\"from\":null,\"to\":\"Photo ID, pen\"},{\"field\":\"description\",\"from\":null,\"to\":\"Greet visitors, scan tickets and hand out floor maps.\"},{\"field\":\"slotsTotal\",\"from\":null,\"to\":3},{\"field\":\"applyDeadline\",\"from\":null,\"to\":\"2027-01-14T00:00:00.000Z\"}]',NULL),('01a2f247-22d9-74ff-b661-48cead319dfd','2027-01-07 03:00:00.000','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','Kudo Haru','hired','application','01a2f247-1f91-7487-afe3-a7cab2cbc862','01a2f247-1f17-72cb-8270-57e6bf721195','𠮷田 葵 · 展示会の受付','[{\"field\":\"status\",\"from\":\"pending\",\"to\":\"hired\"}]',NULL),('01a2f247-23b8-70dd-bfad-a7876820e2c9','2027-01-07 03:00:00.000','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','Kudo Haru','hired','application','01a2f247-206e-722b-9345-392222ba3161','01a2f247-1ffe-72c0-9f1f-e65e15083994','𠮷田 葵 · Night parcel sorting','[{\"field\":\"status\",\"from\":\"pending\",\"to\":\"hired\"}]',NULL),('01a2f247-249d-72be-897a-06aa4095adb8','2027-01-07 03:00:00.000','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','Kudo Haru','edited','posting','01a2f247-1ffe-72c0-9f1f-e65e15083994',NULL,'Night parcel sorting · 2027-01-10','[{\"field\":\"hourlyWage\",\"from\":1500,\"to\":1600}]',NULL),('01a2f247-288c-7025-9e2d-de314f8b1ea9','2027-01-08 08:25:00.000','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','Kudo Haru','amended','report','01a2f247-1f91-7487-afe3-a7cab2cbc862','01a2f247-1db1-7285-9291-39f284aef12a','𠮷田 葵 · 展示会の受付','[{\"field\":\"actualEnd\",\"from\":\"2027-01-08T08:20:00.000Z\",\"to\":\"2027-01-08T08:15:00.000Z\"},{\"field\":\"breakMinutes\",\"from\":58,\"to\":60}]','The site signed for 17:15.'),('01a2f247-292f-72fc-8aed-c462ce53ff85','2027-01-08 08:25:00.000','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','Kudo Haru','approved','pay_request','01a2f247-28c8-7388-8627-0b275e31003f','01a2f247-1db1-7285-9291-39f284aef12a','𠮷田 葵 · ¥5,000','[{\"field\":\"status\",\"from\":\"requested\",\"to\":\"approved\"}]',NULL),('01a2f247-2969-7375-b57a-735cf8372f25','2027-01-08 08:25:00.000','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','Kudo Haru','paid','pay_request','01a2f247-28c8-7388-8627-0b275e31003f','01a2f247-1db1-7285-9291-39f284aef12a','𠮷田 葵 · ¥5,000','[{\"field\":\"status\",\"from\":\"approved\",\"to\":\"paid\"}]',NULL);
DROP TABLE IF EXISTS `calendar_feeds`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `calendar_feeds` (
  `worker_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `seed` char(43) COLLATE utf8mb4_bin NOT NULL,
  `token_hash` char(64) COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`worker_id`),
  UNIQUE KEY `calendar_feeds_token` (`token_hash`),
  CONSTRAINT `calendar_feeds_worker_id_workers_id_fk` FOREIGN KEY (`worker_id`) REFERENCES `workers` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `calendar_feeds` VALUES ('01a2f247-1db1-7285-9291-39f284aef12a','_nob-G_cnqwAPr_gPhxmSIF9rYqS1x38sAp6SKJUldI','60ed3399618fc022e869010db4e898ca09eda4aad50f52e74ae717da13765efb');
DROP TABLE IF EXISTS `change_log`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `change_log` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `seq` bigint DEFAULT NULL,
  `kind` enum('job','application','notice','worker','pay_request') COLLATE utf8mb4_bin NOT NULL,
  `row_id` varchar(64) COLLATE utf8mb4_bin NOT NULL,
  `worker_id` varchar(36) COLLATE utf8mb4_bin DEFAULT NULL,
  `created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
  PRIMARY KEY (`id`),
  UNIQUE KEY `change_log_seq` (`seq`)
) ENGINE=InnoDB AUTO_INCREMENT=48 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `change_log` VALUES (1,1,'worker','01a2f247-1db1-7285-9291-39f284aef12a','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:16.659'),(2,2,'worker','01a2f247-1db1-7285-9291-39f284aef12a','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:16.959'),(3,3,'job','01a2f247-1f17-72cb-8270-57e6bf721195',NULL,'2027-01-07 22:31:17.026'),(4,4,'application','01a2f247-1f91-7487-afe3-a7cab2cbc862','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:17.138'),(5,5,'application','01a2f247-1f91-7487-afe3-a7cab2cbc862','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:17.147'),(6,6,'job','01a2f247-1ffe-72c0-9f1f-e65e15083994',NULL,'2027-01-07 22:31:17.257'),(7,7,'application','01a2f247-206e-722b-9345-392222ba3161','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:17.360'),(8,8,'application','01a2f247-206e-722b-9345-392222ba3161','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:17.371'),(9,9,'job','01a2f247-20b6-74c0-98ac-cba990bcc072',NULL,'2027-01-07 22:31:17.432'),(10,10,'application','01a2f247-2112-77ce-9c31-39abd0643410','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:17.524'),(11,11,'application','01a2f247-2112-77ce-9c31-39abd0643410','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:17.526'),(12,12,'application','01a2f247-1f91-7487-afe3-a7cab2cbc862','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:17.923'),(13,13,'notice','01a2f247-22ba-75a2-8cce-d063276b6e12','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:17.950'),(14,14,'job','01a2f247-1f17-72cb-8270-57e6bf721195',NULL,'2027-01-07 22:31:17.960'),(15,15,'notice','01a2f247-22ba-75a2-8cce-d063276b6e12','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:18.121'),(16,16,'application','01a2f247-206e-722b-9345-392222ba3161','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:18.130'),(17,17,'notice','01a2f247-2393-7113-be03-06e60c7bd25c','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:18.165'),(18,18,'job','01a2f247-1ffe-72c0-9f1f-e65e15083994',NULL,'2027-01-07 22:31:18.174'),(19,19,'notice','01a2f247-2393-7113-be03-06e60c7bd25c','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:18.300'),(20,20,'job','01a2f247-1ffe-72c0-9f1f-e65e15083994',NULL,'2027-01-07 22:31:18.412'),(21,21,'application','01a2f247-206e-722b-9345-392222ba3161','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:18.423'),(22,22,'notice','01a2f247-249b-7031-87ea-57718fe9eb5b','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:18.427'),(23,23,'job','01a2f247-1ffe-72c0-9f1f-e65e15083994',NULL,'2027-01-07 22:31:18.445'),(24,24,'notice','01a2f247-249b-7031-87ea-57718fe9eb5b','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:18.500'),(25,25,'application','01a2f247-1f91-7487-afe3-a7cab2cbc862',NULL,'2027-01-07 22:31:18.533'),(26,26,'application','01a2f247-1f91-7487-afe3-a7cab2cbc862','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:18.536'),(27,29,'application','01a2f247-206e-722b-9345-392222ba3161','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:18.666'),(28,27,'application','01a2f247-1f91-7487-afe3-a7cab2cbc862',NULL,'2027-01-07 22:31:18.696'),(29,28,'application','01a2f247-1f91-7487-afe3-a7cab2cbc862','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:18.698'),(30,30,'notice','01a2f247-25ae-776d-ba2e-b232fbe1e1f4','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:18.703'),(31,31,'application','01a2f247-1f91-7487-afe3-a7cab2cbc862',NULL,'2027-01-07 22:31:18.917'),(32,32,'application','01a2f247-1f91-7487-afe3-a7cab2cbc862','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:18.931'),(33,33,'notice','01a2f247-25ae-776d-ba2e-b232fbe1e1f4','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:19.021'),(34,34,'application','01a2f247-1f91-7487-afe3-a7cab2cbc862',NULL,'2027-01-07 22:31:19.096'),(35,35,'application','01a2f247-1f91-7487-afe3-a7cab2cbc862','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:19.115'),(36,36,'application','01a2f247-1f91-7487-afe3-a7cab2cbc862',NULL,'2027-01-07 22:31:19.367'),(37,37,'notice','01a2f247-2857-75bd-ba20-aa378261f458','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:19.386'),(38,38,'pay_request','01a2f247-28c8-7388-8627-0b275e31003f','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:19.498'),(39,39,'notice','01a2f247-2857-75bd-ba20-aa378261f458','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:19.531'),(40,40,'pay_request','01a2f247-28c8-7388-8627-0b275e31003f','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:19.556'),(41,41,'notice','01a2f247-2912-718b-8716-05e34f2df6ff','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:19.573'),(42,42,'notice','01a2f247-2912-718b-8716-05e34f2df6ff','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:19.644'),(43,43,'pay_request','01a2f247-28c8-7388-8627-0b275e31003f','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:19.647'),(44,44,'notice','01a2f247-2961-7483-8461-ca8de438cd61','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:19.654'),(45,45,'notice','01a2f247-2961-7483-8461-ca8de438cd61','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:19.669'),(46,46,'notice','01a2f247-22ba-75a2-8cce-d063276b6e12','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:25.747'),(47,47,'notice','01a2f247-2857-75bd-ba20-aa378261f458','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-07 22:31:25.747');
DROP TABLE IF EXISTS `change_marks`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `change_marks` (
  `name` enum('stamped','settled') COLLATE utf8mb4_bin NOT NULL,
  `seq` bigint NOT NULL,
  PRIMARY KEY (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `change_marks` VALUES ('stamped',47),('settled',47);
DROP TABLE IF EXISTS `coordinator_sessions`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `coordinator_sessions` (
  `id` char(64) COLLATE utf8mb4_bin NOT NULL,
  `coordinator_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `expires_at` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `coordinator_sessions_coordinator_id_coordinators_id_fk` (`coordinator_id`),
  CONSTRAINT `coordinator_sessions_coordinator_id_coordinators_id_fk` FOREIGN KEY (`coordinator_id`) REFERENCES `coordinators` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `coordinator_sessions` VALUES ('d2d999b995525b30c6b64058f2c66d17c73ee810c1bc95b52857cffbe581f3e7','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','2027-01-14 03:00:00.000');
DROP TABLE IF EXISTS `coordinators`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `coordinators` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `name` varchar(100) COLLATE utf8mb4_bin NOT NULL,
  `email` varchar(254) COLLATE utf8mb4_bin NOT NULL,
  `role` enum('coordinator','administrator') COLLATE utf8mb4_bin NOT NULL,
  `removed_at` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `coordinators_email` (`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `coordinators` VALUES ('01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','Kudo Haru','haru@aoba.example','administrator',NULL);
DROP TABLE IF EXISTS `idempotency_keys`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `idempotency_keys` (
  `id` char(64) COLLATE utf8mb4_bin NOT NULL,
  `request_hash` char(64) COLLATE utf8mb4_bin NOT NULL,
  `answer` mediumtext COLLATE utf8mb4_bin,
  `created_at` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `idempotency_keys_created` (`created_at`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

DROP TABLE IF EXISTS `job_alerts`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `job_alerts` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `worker_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `label` varchar(200) COLLATE utf8mb4_bin DEFAULT NULL,
  `lat` double DEFAULT NULL,
  `lng` double DEFAULT NULL,
  `radius` int NOT NULL,
  `q` varchar(50) COLLATE utf8mb4_bin NOT NULL,
  `category` mediumtext COLLATE utf8mb4_bin NOT NULL,
  `min_wage` int NOT NULL,
  `created_at` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `job_alerts_worker_id_workers_id_fk` (`worker_id`),
  KEY `job_alerts_place` (`lat`,`lng`),
  CONSTRAINT `job_alerts_worker_id_workers_id_fk` FOREIGN KEY (`worker_id`) REFERENCES `workers` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `job_alerts` VALUES ('01a2f247-40fb-741c-840c-5e335be5b683','01a2f247-1db1-7285-9291-39f284aef12a',NULL,NULL,NULL,5,'','[\"office_work\"]',1400,'2027-01-08 08:25:00.000');
DROP TABLE IF EXISTS `job_openings`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `job_openings` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `job_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
  PRIMARY KEY (`id`)
) ENGINE=InnoDB AUTO_INCREMENT=4 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

DROP TABLE IF EXISTS `job_postings`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `job_postings` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `code` varchar(64) COLLATE utf8mb4_bin DEFAULT NULL,
  `title` varchar(255) COLLATE utf8mb4_bin NOT NULL,
  `category` enum('event_staff','promo_distribution','demonstrator','light_work','office_work','other') COLLATE utf8mb4_bin NOT NULL,
  `work_date` date NOT NULL,
  `start_time` time NOT NULL,
  `end_time` time NOT NULL,
  `break_minutes` int NOT NULL,
  `meeting_time` time DEFAULT NULL,
  `hourly_wage` int NOT NULL,
  `travel_allowance` int NOT NULL DEFAULT '0',
  `site_name` varchar(255) COLLATE utf8mb4_bin NOT NULL,
  `address` varchar(255) COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  `lat` double NOT NULL,
  `lng` double NOT NULL,
  `site_contact` varchar(255) COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  `site_phone` varchar(32) COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  `meeting_point` varchar(500) COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  `dress_code` varchar(500) COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  `bring` varchar(500) COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  `description` text COLLATE utf8mb4_bin NOT NULL,
  `pre_work_details` text COLLATE utf8mb4_bin,
  `slots_total` int NOT NULL,
  `slots_filled` int NOT NULL DEFAULT '0',
  `apply_deadline` datetime(3) NOT NULL,
  `status` enum('open','full','closed','cancelled') COLLATE utf8mb4_bin NOT NULL DEFAULT 'open',
  `cancel_reason` varchar(500) COLLATE utf8mb4_bin DEFAULT NULL,
  `created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
  `updated_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
  PRIMARY KEY (`id`),
  UNIQUE KEY `job_postings_code` (`code`),
  KEY `job_postings_start` (`work_date`,`start_time`),
  KEY `job_postings_status_start` (`status`,`work_date`,`start_time`),
  CONSTRAINT `job_postings_created_at_valid` CHECK (((month(`created_at`) * dayofmonth(`created_at`)) > 0)),
  CONSTRAINT `job_postings_status_valid` CHECK ((`status` <> _utf8mb4'')),
  CONSTRAINT `job_postings_updated_at_valid` CHECK (((month(`updated_at`) * dayofmonth(`updated_at`)) > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `job_postings` VALUES ('01a2f247-1f17-72cb-8270-57e6bf721195',NULL,'展示会の受付','event_staff','2027-01-08','09:00:00','17:00:00',60,'08:40:00',1500,500,'Kyobashi Exhibition Hall','',35.681236,139.767125,'','','Staff entrance, floor B1','Dark suit, flat shoes','Photo ID, pen','Greet visitors, scan tickets and hand out floor maps.',NULL,3,1,'2027-01-08 00:00:00.000','open',NULL,'2027-01-07 03:00:00.000','2027-01-07 22:31:17.960'),('01a2f247-1ffe-72c0-9f1f-e65e15083994',NULL,'Night parcel sorting','light_work','2027-01-10','22:00:00','06:00:00',60,NULL,1600,0,'Kyobashi Exhibition Hall','',35.681236,139.767125,'','','Staff entrance, floor B1','Dark suit, flat shoes','Photo ID, pen','Greet visitors, scan tickets and hand out floor maps.','Gate 3, by the blue tent',3,1,'2027-01-10 13:00:00.000','open',NULL,'2027-01-07 03:00:00.000','2027-01-07 22:31:18.445'),('01a2f247-20b6-74c0-98ac-cba990bcc072',NULL,'Trade fair reception','event_staff','2027-01-14','09:00:00','17:00:00',60,NULL,1500,0,'Kyobashi Exhibition Hall','',35.681236,139.767125,'','','Staff entrance, floor B1','Dark suit, flat shoes','Photo ID, pen','Greet visitors, scan tickets and hand out floor maps.',NULL,3,0,'2027-01-14 00:00:00.000','open',NULL,'2027-01-07 03:00:00.000','2027-01-07 22:31:17.432');
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `job_postings_inserted` AFTER INSERT ON `job_postings` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('job', NEW.`id`, NULL) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `job_postings_opened` AFTER INSERT ON `job_postings` FOR EACH ROW IF NEW.`status` = 'open' THEN
		INSERT INTO `job_openings` (`job_id`) VALUES (NEW.`id`);
	END IF */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `job_postings_touched` BEFORE UPDATE ON `job_postings` FOR EACH ROW SET NEW.`updated_at` = GREATEST(UTC_TIMESTAMP(3), OLD.`updated_at` + INTERVAL 1000 MICROSECOND) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `job_postings_updated` AFTER UPDATE ON `job_postings` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('job', NEW.`id`, NULL) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `job_postings_renamed` AFTER UPDATE ON `job_postings` FOR EACH ROW IF NEW.`id` <> OLD.`id` THEN
		INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('job', OLD.`id`, NULL);
	END IF */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `job_postings_reopened` AFTER UPDATE ON `job_postings` FOR EACH ROW IF NEW.`status` = 'open' AND OLD.`status` <> 'open' THEN
		INSERT INTO `job_openings` (`job_id`) VALUES (NEW.`id`);
	END IF */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `job_postings_deleted` AFTER DELETE ON `job_postings` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('job', OLD.`id`, NULL) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
DROP TABLE IF EXISTS `notices`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `notices` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `worker_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `type` enum('hired','rejected','pre_work_details','job_changed','job_cancelled','report_reminder','pay_update','job_alert') COLLATE utf8mb4_bin NOT NULL,
  `job_id` varchar(36) COLLATE utf8mb4_bin DEFAULT NULL,
  `title` varchar(255) COLLATE utf8mb4_bin NOT NULL,
  `body` mediumtext COLLATE utf8mb4_bin NOT NULL,
  `read_at` datetime(3) DEFAULT NULL,
  `created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
  `queued_at` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `notices_worker` (`worker_id`,`created_at`),
  KEY `notices_unread` (`worker_id`,`read_at`),
  KEY `notices_job` (`job_id`,`type`),
  KEY `notices_queued` (`queued_at`),
  CONSTRAINT `notices_worker_id_workers_id_fk` FOREIGN KEY (`worker_id`) REFERENCES `workers` (`id`) ON DELETE CASCADE,
  CONSTRAINT `notices_created_at_valid` CHECK (((month(`created_at`) * dayofmonth(`created_at`)) > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `notices` VALUES ('01a2f247-22ba-75a2-8cce-d063276b6e12','01a2f247-1db1-7285-9291-39f284aef12a','hired','01a2f247-1f17-72cb-8270-57e6bf721195','You are hired','展示会の受付, Fri 8 Jan 09:00–17:00','2027-01-08 08:25:00.000','2027-01-07 03:00:00.000','2027-01-07 03:00:00.000'),('01a2f247-2393-7113-be03-06e60c7bd25c','01a2f247-1db1-7285-9291-39f284aef12a','hired','01a2f247-1ffe-72c0-9f1f-e65e15083994','You are hired','Night parcel sorting, Sun 10 Jan 22:00–06:00 (+1)',NULL,'2027-01-07 03:00:00.000','2027-01-07 03:00:00.000'),('01a2f247-249b-7031-87ea-57718fe9eb5b','01a2f247-1db1-7285-9291-39f284aef12a','job_changed','01a2f247-1ffe-72c0-9f1f-e65e15083994','Job changed','Night parcel sorting\nHourly wage: ¥1,600 (was ¥1,500)',NULL,'2027-01-07 03:00:00.000','2027-01-07 23:36:00.000'),('01a2f247-25ae-776d-ba2e-b232fbe1e1f4','01a2f247-1db1-7285-9291-39f284aef12a','pre_work_details','01a2f247-1ffe-72c0-9f1f-e65e15083994','Pre-work details','Night parcel sorting: Gate 3, by the blue tent',NULL,'2027-01-07 23:36:00.000','2027-01-08 04:00:00.000'),('01a2f247-2857-75bd-ba20-aa378261f458','01a2f247-1db1-7285-9291-39f284aef12a','job_changed','01a2f247-1f17-72cb-8270-57e6bf721195','Your work report was amended','展示会の受付, Fri 8 Jan 09:00–17:00\nBefore: 09:00–17:20, break 58 min\nApproved: 09:00–17:15, break 60 min\nReason: The site signed for 17:15.','2027-01-08 08:25:00.000','2027-01-08 08:25:00.000','2027-01-08 08:25:00.000'),('01a2f247-2912-718b-8716-05e34f2df6ff','01a2f247-1db1-7285-9291-39f284aef12a','pay_update',NULL,'Weekly pay approved','¥5,000 was approved and will be paid soon.',NULL,'2027-01-08 08:25:00.000','2027-01-08 08:25:00.000'),('01a2f247-2961-7483-8461-ca8de438cd61','01a2f247-1db1-7285-9291-39f284aef12a','pay_update',NULL,'Weekly pay paid','¥5,000 was paid.',NULL,'2027-01-08 08:25:00.000','2027-01-08 08:25:00.000');
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `notices_inserted` AFTER INSERT ON `notices` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('notice', NEW.`id`, NEW.`worker_id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `notices_updated` AFTER UPDATE ON `notices` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('notice', NEW.`id`, NEW.`worker_id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `notices_deleted` AFTER DELETE ON `notices` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('notice', OLD.`id`, OLD.`worker_id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
DROP TABLE IF EXISTS `outbox`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `outbox` (
  `id` bigint unsigned NOT NULL AUTO_INCREMENT,
  `lane` enum('code_mail','code_sms','notice_push','notice_mail') COLLATE utf8mb4_bin NOT NULL,
  `notice_id` varchar(36) COLLATE utf8mb4_bin DEFAULT NULL,
  `sealed` text COLLATE utf8mb4_bin,
  `attempts` int NOT NULL DEFAULT '0',
  `due_at` datetime(3) NOT NULL,
  `expires_at` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `outbox_due` (`lane`,`due_at`),
  KEY `outbox_notice` (`notice_id`)
) ENGINE=InnoDB AUTO_INCREMENT=13 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `outbox` VALUES (10,'notice_mail','01a2f247-2857-75bd-ba20-aa378261f458',NULL,0,'2027-01-08 08:55:00.000','2027-01-11 08:55:00.000');
DROP TABLE IF EXISTS `pay_requests`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `pay_requests` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `worker_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `week_start` date NOT NULL,
  `amount` int NOT NULL,
  `status` enum('requested','approved','paid','refused') COLLATE utf8mb4_bin NOT NULL DEFAULT 'requested',
  `refusal_reason` varchar(500) COLLATE utf8mb4_bin DEFAULT NULL,
  `created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
  `paid_at` datetime(3) DEFAULT NULL,
  `settled_status` enum('requested','approved','paid','refused') COLLATE utf8mb4_bin NOT NULL DEFAULT 'requested',
  PRIMARY KEY (`id`),
  KEY `pay_requests_worker` (`worker_id`,`created_at`),
  KEY `pay_requests_status` (`status`,`created_at`),
  KEY `pay_requests_created` (`created_at`),
  CONSTRAINT `pay_requests_worker_id_workers_id_fk` FOREIGN KEY (`worker_id`) REFERENCES `workers` (`id`),
  CONSTRAINT `pay_requests_created_at_valid` CHECK (((month(`created_at`) * dayofmonth(`created_at`)) > 0)),
  CONSTRAINT `pay_requests_status_valid` CHECK ((`status` <> _utf8mb4'')),
  CONSTRAINT `pay_requests_week_start_valid` CHECK (((month(`week_start`) * dayofmonth(`week_start`)) > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `pay_requests` VALUES ('01a2f247-28c8-7388-8627-0b275e31003f','01a2f247-1db1-7285-9291-39f284aef12a','2027-01-04',5000,'paid',NULL,'2027-01-08 08:25:00.000','2027-01-08 08:25:00.000','paid');
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `pay_requests_inserted` AFTER INSERT ON `pay_requests` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('pay_request', NEW.`id`, NEW.`worker_id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `pay_requests_updated` AFTER UPDATE ON `pay_requests` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('pay_request', NEW.`id`, NEW.`worker_id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `pay_requests_deleted` AFTER DELETE ON `pay_requests` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('pay_request', OLD.`id`, OLD.`worker_id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
DROP TABLE IF EXISTS `postponed_settlements`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `postponed_settlements` (
  `kind` enum('job','application','pay_request') COLLATE utf8mb4_bin NOT NULL,
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `tries` int NOT NULL,
  `retry_at` datetime(3) NOT NULL,
  PRIMARY KEY (`kind`,`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

DROP TABLE IF EXISTS `rate_limits`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rate_limits` (
  `key` varchar(255) COLLATE utf8mb4_bin NOT NULL,
  `points` int NOT NULL,
  `expire` bigint unsigned DEFAULT NULL,
  PRIMARY KEY (`key`),
  KEY `rate_limits_expire` (`expire`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

DROP TABLE IF EXISTS `report_steps`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `report_steps` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `application_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `step` enum('coming','running_late','arrived','break_start','break_end') COLLATE utf8mb4_bin NOT NULL,
  `minutes` int DEFAULT NULL,
  `at` datetime(3) NOT NULL,
  `sent_at` datetime(3) DEFAULT NULL,
  `received_at` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `report_steps_tap` (`application_id`,`at`,`step`),
  CONSTRAINT `report_steps_application_id_applications_id_fk` FOREIGN KEY (`application_id`) REFERENCES `applications` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `report_steps` VALUES ('01a2f247-2505-772d-bcc3-0e61536db969','01a2f247-1f91-7487-afe3-a7cab2cbc862','arrived',NULL,'2027-01-07 23:36:00.000','2027-01-07 23:36:00.000','2027-01-07 23:36:00.000'),('01a2f247-25a8-72fb-8f87-b9fb0b660bcf','01a2f247-1f91-7487-afe3-a7cab2cbc862','break_start',NULL,'2027-01-08 03:02:00.000','2027-01-08 03:02:00.000','2027-01-08 03:02:00.000'),('01a2f247-2682-7601-a753-6ae090f3b70e','01a2f247-1f91-7487-afe3-a7cab2cbc862','break_end',NULL,'2027-01-08 04:00:00.000','2027-01-08 04:00:00.000','2027-01-08 04:00:00.000');
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `report_steps_inserted` AFTER INSERT ON `report_steps` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', NEW.`application_id`, NULL) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `report_steps_updated` AFTER UPDATE ON `report_steps` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', NEW.`application_id`, NULL) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `report_steps_deleted` AFTER DELETE ON `report_steps` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', OLD.`application_id`, NULL) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
DROP TABLE IF EXISTS `report_versions`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `report_versions` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `report_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `author` enum('worker','coordinator','tool') COLLATE utf8mb4_bin NOT NULL,
  `coordinator_id` varchar(36) COLLATE utf8mb4_bin DEFAULT NULL,
  `actual_start` datetime(3) NOT NULL,
  `actual_end` datetime(3) NOT NULL,
  `break_minutes` int NOT NULL,
  `comment` varchar(500) COLLATE utf8mb4_bin DEFAULT NULL,
  `sent_at` datetime(3) DEFAULT NULL,
  `received_at` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `report_versions_report_id_work_reports_id_fk` (`report_id`),
  CONSTRAINT `report_versions_report_id_work_reports_id_fk` FOREIGN KEY (`report_id`) REFERENCES `work_reports` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `report_versions` VALUES ('01a2f247-273f-77e8-95c7-2633724e4a6b','01a2f247-2737-72c0-b1d5-c7504bee5b04','worker',NULL,'2027-01-08 00:00:00.000','2027-01-08 08:20:00.000',58,'The doors closed late.',NULL,'2027-01-08 08:25:00.000'),('01a2f247-283c-7484-88f3-8c374b52c042','01a2f247-2737-72c0-b1d5-c7504bee5b04','coordinator','01a2f247-1d3f-74f9-b1ea-33cd6336f6f9','2027-01-08 00:00:00.000','2027-01-08 08:15:00.000',60,'The site signed for 17:15.',NULL,'2027-01-08 08:25:00.000');
DROP TABLE IF EXISTS `schema_migrations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `schema_migrations` (
  `id` bigint unsigned NOT NULL AUTO_INCREMENT,
  `hash` text NOT NULL,
  `created_at` bigint DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `id` (`id`)
) ENGINE=InnoDB AUTO_INCREMENT=4 DEFAULT CHARSET=utf8mb3;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `schema_migrations` VALUES (1,'3a495b1590afa68201178b8ee0e71b71088673e5aa2a5039fa1d669065627638',1799360054678),(2,'ab6e3ee6ced047004a3d8bc329e86ac35e2d00bfac37f9ddfbf2646e21427b69',1799360055771),(3,'b1770022efd1ef356d0d755aca1d755ffd0c8976f3e9fb35e6c417d04ef8f27b',1799360057139);
DROP TABLE IF EXISTS `sign_in_challenges`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sign_in_challenges` (
  `audience` enum('worker','coordinator') COLLATE utf8mb4_bin NOT NULL,
  `identifier` varchar(254) COLLATE utf8mb4_bin NOT NULL,
  `codes` mediumtext COLLATE utf8mb4_bin NOT NULL,
  `sent_at` datetime(3) DEFAULT NULL,
  `wrong_tries` int NOT NULL,
  `day` date NOT NULL,
  `sent_that_day` int NOT NULL,
  `wrong_that_day` int NOT NULL,
  PRIMARY KEY (`audience`,`identifier`),
  KEY `sign_in_challenges_day` (`day`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

DROP TABLE IF EXISTS `sites`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sites` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `name_key` varchar(255) COLLATE utf8mb4_bin NOT NULL,
  `site_name` varchar(255) COLLATE utf8mb4_bin NOT NULL,
  `address` varchar(255) COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  `lat` double NOT NULL,
  `lng` double NOT NULL,
  `site_contact` varchar(255) COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  `site_phone` varchar(32) COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  `meeting_point` varchar(500) COLLATE utf8mb4_bin NOT NULL DEFAULT '',
  PRIMARY KEY (`id`),
  UNIQUE KEY `sites_name_key` (`name_key`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `sites` VALUES ('01a2f247-1e72-742d-8e10-31a4b2b10260','京橋ほーる','京橋ホール','',35.6766,139.7701,'','','');
DROP TABLE IF EXISTS `work_reports`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `work_reports` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `application_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `arrived_at` datetime(3) DEFAULT NULL,
  `break_start` datetime(3) DEFAULT NULL,
  `break_end` datetime(3) DEFAULT NULL,
  `actual_start` datetime(3) NOT NULL,
  `actual_end` datetime(3) NOT NULL,
  `break_minutes` int NOT NULL,
  `comment` varchar(500) COLLATE utf8mb4_bin DEFAULT NULL,
  `submitted_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
  `finished_at` datetime(3) DEFAULT NULL,
  `kept_times` mediumtext COLLATE utf8mb4_bin,
  `approved_at` datetime(3) DEFAULT NULL,
  `approved_start` datetime(3) DEFAULT NULL,
  `approved_end` datetime(3) DEFAULT NULL,
  `approved_break_minutes` int DEFAULT NULL,
  `amendment_reason` varchar(500) COLLATE utf8mb4_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `work_reports_application` (`application_id`),
  KEY `work_reports_review` (`approved_at`,`submitted_at`),
  CONSTRAINT `work_reports_application_id_applications_id_fk` FOREIGN KEY (`application_id`) REFERENCES `applications` (`id`),
  CONSTRAINT `work_reports_actual_end_valid` CHECK (((month(`actual_end`) * dayofmonth(`actual_end`)) > 0)),
  CONSTRAINT `work_reports_actual_start_valid` CHECK (((month(`actual_start`) * dayofmonth(`actual_start`)) > 0)),
  CONSTRAINT `work_reports_arrived_at_valid` CHECK (((month(`arrived_at`) * dayofmonth(`arrived_at`)) > 0)),
  CONSTRAINT `work_reports_break_end_valid` CHECK (((month(`break_end`) * dayofmonth(`break_end`)) > 0)),
  CONSTRAINT `work_reports_break_start_valid` CHECK (((month(`break_start`) * dayofmonth(`break_start`)) > 0)),
  CONSTRAINT `work_reports_submitted_at_valid` CHECK (((month(`submitted_at`) * dayofmonth(`submitted_at`)) > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `work_reports` VALUES ('01a2f247-2737-72c0-b1d5-c7504bee5b04','01a2f247-1f91-7487-afe3-a7cab2cbc862','2027-01-07 23:36:00.000','2027-01-08 03:02:00.000','2027-01-08 04:00:00.000','2027-01-08 00:00:00.000','2027-01-08 08:20:00.000',58,'The doors closed late.','2027-01-08 08:25:00.000',NULL,'{\"actualStart\":\"2027-01-08T00:00:00.000Z\",\"actualEnd\":\"2027-01-08T08:20:00.000Z\",\"breakMinutes\":58}','2027-01-08 08:25:00.000','2027-01-08 00:00:00.000','2027-01-08 08:15:00.000',60,'The site signed for 17:15.');
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `work_reports_inserted` AFTER INSERT ON `work_reports` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', NEW.`application_id`, NULL) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `work_reports_updated` AFTER UPDATE ON `work_reports` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', NEW.`application_id`, NULL) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `work_reports_deleted` AFTER DELETE ON `work_reports` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('application', OLD.`application_id`, NULL) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
DROP TABLE IF EXISTS `worker_sessions`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `worker_sessions` (
  `id` char(64) COLLATE utf8mb4_bin NOT NULL,
  `worker_id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `contact_hash` char(64) COLLATE utf8mb4_bin NOT NULL,
  `last_used_at` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `worker_sessions_worker_id_workers_id_fk` (`worker_id`),
  KEY `worker_sessions_last_used` (`last_used_at`),
  CONSTRAINT `worker_sessions_worker_id_workers_id_fk` FOREIGN KEY (`worker_id`) REFERENCES `workers` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `worker_sessions` VALUES ('98a1c7e889c6d69df1bcce49e2a2e1a91a98a34f2b87b5f30ef4a72186e4befe','01a2f247-1db1-7285-9291-39f284aef12a','b95899b77f96e74c94eabd9885a6f7db3acd9d48330539142903b17f8fe433d3','2027-01-08 08:25:00.000');
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `worker_sessions_deleted` AFTER DELETE ON `worker_sessions` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('worker', OLD.`worker_id`, OLD.`worker_id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
DROP TABLE IF EXISTS `workers`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `workers` (
  `id` varchar(36) COLLATE utf8mb4_bin NOT NULL,
  `registration_number` varchar(64) COLLATE utf8mb4_bin NOT NULL,
  `auth_subject` varchar(254) COLLATE utf8mb4_bin DEFAULT NULL,
  `display_name` varchar(200) COLLATE utf8mb4_bin NOT NULL,
  `email` varchar(254) COLLATE utf8mb4_bin DEFAULT NULL,
  `phone` varchar(20) COLLATE utf8mb4_bin DEFAULT NULL,
  `language` enum('en','ja') COLLATE utf8mb4_bin NOT NULL DEFAULT 'ja',
  `home_lat` double DEFAULT NULL,
  `home_lng` double DEFAULT NULL,
  `home_label` varchar(200) COLLATE utf8mb4_bin DEFAULT NULL,
  `push_token` varchar(512) COLLATE utf8mb4_bin DEFAULT NULL,
  `push_platform` enum('ios','android') COLLATE utf8mb4_bin DEFAULT NULL,
  `push_session_id` char(64) COLLATE utf8mb4_bin DEFAULT NULL,
  `muted_notices` varchar(255) COLLATE utf8mb4_bin DEFAULT NULL,
  `weekly_pay_eligible` tinyint(1) NOT NULL DEFAULT '0',
  `suspended` tinyint(1) NOT NULL DEFAULT '0',
  `birth_date` date DEFAULT NULL,
  `hours_cap` int DEFAULT NULL,
  `created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
  PRIMARY KEY (`id`),
  UNIQUE KEY `workers_registration_number` (`registration_number`),
  UNIQUE KEY `workers_email` (`email`),
  UNIQUE KEY `workers_phone` (`phone`),
  UNIQUE KEY `workers_push_token` (`push_token`),
  KEY `workers_auth_subject` (`auth_subject`),
  CONSTRAINT `workers_birth_date_valid` CHECK (((month(`birth_date`) * dayofmonth(`birth_date`)) > 0)),
  CONSTRAINT `workers_created_at_valid` CHECK (((month(`created_at`) * dayofmonth(`created_at`)) > 0)),
  CONSTRAINT `workers_language_valid` CHECK ((`language` <> _utf8mb4''))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;

INSERT INTO `workers` VALUES ('01a2f247-1db1-7285-9291-39f284aef12a','000123',NULL,'𠮷田 葵','aoi@example.com','+819000000101','en',35.7057,139.6658,'中野駅','a-device-token','ios','98a1c7e889c6d69df1bcce49e2a2e1a91a98a34f2b87b5f30ef4a72186e4befe','job_alert',1,0,'2003-04-05',28,'2027-01-07 22:31:16.659');
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `workers_inserted` AFTER INSERT ON `workers` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('worker', NEW.`id`, NEW.`id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `workers_updated` AFTER UPDATE ON `workers` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('worker', NEW.`id`, NEW.`id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!50003 SET @saved_cs_client      = @@character_set_client */ ;
/*!50003 SET @saved_cs_results     = @@character_set_results */ ;
/*!50003 SET @saved_col_connection = @@collation_connection */ ;
/*!50003 SET character_set_client  = utf8mb4 */ ;
/*!50003 SET character_set_results = utf8mb4 */ ;
/*!50003 SET collation_connection  = utf8mb4_unicode_ci */ ;
/*!50003 SET @saved_sql_mode       = @@sql_mode */ ;
/*!50003 SET sql_mode              = 'IGNORE_SPACE,ONLY_FULL_GROUP_BY,STRICT_TRANS_TABLES,NO_ZERO_IN_DATE,NO_ZERO_DATE,ERROR_FOR_DIVISION_BY_ZERO,NO_ENGINE_SUBSTITUTION' */ ;
DELIMITER ;;
/*!50003 CREATE*/ /*!50003 TRIGGER `workers_deleted` AFTER DELETE ON `workers` FOR EACH ROW INSERT INTO `change_log` (`kind`, `row_id`, `worker_id`) VALUES ('worker', OLD.`id`, OLD.`id`) */;;
DELIMITER ;
/*!50003 SET sql_mode              = @saved_sql_mode */ ;
/*!50003 SET character_set_client  = @saved_cs_client */ ;
/*!50003 SET character_set_results = @saved_cs_results */ ;
/*!50003 SET collation_connection  = @saved_col_connection */ ;
/*!40103 SET TIME_ZONE=@OLD_TIME_ZONE */;

/*!40101 SET SQL_MODE=@OLD_SQL_MODE */;
/*!40014 SET FOREIGN_KEY_CHECKS=@OLD_FOREIGN_KEY_CHECKS */;
/*!40014 SET UNIQUE_CHECKS=@OLD_UNIQUE_CHECKS */;
/*!40101 SET CHARACTER_SET_CLIENT=@OLD_CHARACTER_SET_CLIENT */;
/*!40101 SET CHARACTER_SET_RESULTS=@OLD_CHARACTER_SET_RESULTS */;
/*!40101 SET COLLATION_CONNECTION=@OLD_COLLATION_CONNECTION */;
/*!40111 SET SQL_NOTES=@OLD_SQL_NOTES */;

