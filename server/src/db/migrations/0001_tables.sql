CREATE TABLE `agency_settings` (
	`id` varchar(36) NOT NULL,
	`minimum_wage` int NOT NULL,
	CONSTRAINT `agency_settings_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `applications` (
	`id` varchar(36) NOT NULL,
	`worker_id` varchar(36) NOT NULL,
	`job_id` varchar(36) NOT NULL,
	`message` varchar(200),
	`status` enum('pending','hired','rejected','withdrawn','cancelled_by_agency') NOT NULL DEFAULT 'pending',
	`report_state` enum('none','arrived','on_break','working','report_pending','completed') NOT NULL DEFAULT 'none',
	`created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
	`decided_at` datetime(3),
	`no_show_at` datetime(3),
	`settled_status` enum('pending','hired','rejected','withdrawn','cancelled_by_agency'),
	`settled_terms` mediumtext,
	`sent_details` text,
	`reminded_at` datetime(3),
	`agreed_terms` mediumtext,
	`acknowledged_terms` mediumtext,
	`hired_wage` int,
	`due_at` datetime(3),
	`shift_start` datetime(3),
	`reported_at` datetime(3),
	CONSTRAINT `applications_id` PRIMARY KEY(`id`),
	CONSTRAINT `applications_status_valid` CHECK(`applications`.`status` <> ''),
	CONSTRAINT `applications_report_state_valid` CHECK(`applications`.`report_state` <> ''),
	CONSTRAINT `applications_created_at_valid` CHECK(month(`applications`.`created_at`) * dayofmonth(`applications`.`created_at`) > 0),
	CONSTRAINT `applications_decided_at_valid` CHECK(month(`applications`.`decided_at`) * dayofmonth(`applications`.`decided_at`) > 0)
);
--> statement-breakpoint
CREATE TABLE `audit_log` (
	`id` varchar(36) NOT NULL,
	`at` datetime(3) NOT NULL,
	`actor_id` varchar(36) NOT NULL,
	`actor_name` varchar(100) NOT NULL,
	`action` varchar(32) NOT NULL,
	`subject` varchar(32) NOT NULL,
	`subject_id` varchar(36) NOT NULL,
	`parent_id` varchar(36),
	`label` text NOT NULL,
	`changes` mediumtext NOT NULL,
	`reason` text,
	CONSTRAINT `audit_log_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `calendar_feeds` (
	`worker_id` varchar(36) NOT NULL,
	`seed` char(43) NOT NULL,
	`token_hash` char(64) NOT NULL,
	CONSTRAINT `calendar_feeds_worker_id` PRIMARY KEY(`worker_id`),
	CONSTRAINT `calendar_feeds_token` UNIQUE(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `change_log` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`seq` bigint,
	`kind` enum('job','application','notice','worker','pay_request') NOT NULL,
	`row_id` varchar(64) NOT NULL,
	`worker_id` varchar(36),
	`created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
	CONSTRAINT `change_log_id` PRIMARY KEY(`id`),
	CONSTRAINT `change_log_seq` UNIQUE(`seq`)
);
--> statement-breakpoint
CREATE TABLE `change_marks` (
	`name` enum('stamped','settled') NOT NULL,
	`seq` bigint NOT NULL,
	CONSTRAINT `change_marks_name` PRIMARY KEY(`name`)
);
--> statement-breakpoint
CREATE TABLE `postponed_settlements` (
	`kind` enum('job','application','pay_request') NOT NULL,
	`id` varchar(36) NOT NULL,
	`tries` int NOT NULL,
	`retry_at` datetime(3) NOT NULL,
	CONSTRAINT `postponed_settlements_kind_id_pk` PRIMARY KEY(`kind`,`id`)
);
--> statement-breakpoint
CREATE TABLE `coordinator_sessions` (
	`id` char(64) NOT NULL,
	`coordinator_id` varchar(36) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `coordinator_sessions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `coordinators` (
	`id` varchar(36) NOT NULL,
	`name` varchar(100) NOT NULL,
	`email` varchar(254) NOT NULL,
	`role` enum('coordinator','administrator') NOT NULL,
	`removed_at` datetime(3),
	CONSTRAINT `coordinators_id` PRIMARY KEY(`id`),
	CONSTRAINT `coordinators_email` UNIQUE(`email`)
);
--> statement-breakpoint
CREATE TABLE `idempotency_keys` (
	`id` char(64) NOT NULL,
	`request_hash` char(64) NOT NULL,
	`answer` mediumtext,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `idempotency_keys_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `job_alerts` (
	`id` varchar(36) NOT NULL,
	`worker_id` varchar(36) NOT NULL,
	`label` varchar(200),
	`lat` double,
	`lng` double,
	`radius` int NOT NULL,
	`q` varchar(50) NOT NULL,
	`category` mediumtext NOT NULL,
	`min_wage` int NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `job_alerts_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `job_openings` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`job_id` varchar(36) NOT NULL,
	`created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
	CONSTRAINT `job_openings_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `job_postings` (
	`id` varchar(36) NOT NULL,
	`code` varchar(64),
	`title` varchar(255) NOT NULL,
	`category` enum('event_staff','promo_distribution','demonstrator','light_work','office_work','other') NOT NULL,
	`work_date` date NOT NULL,
	`start_time` time NOT NULL,
	`end_time` time NOT NULL,
	`break_minutes` int NOT NULL,
	`meeting_time` time,
	`hourly_wage` int NOT NULL,
	`travel_allowance` int NOT NULL DEFAULT 0,
	`site_name` varchar(255) NOT NULL,
	`address` varchar(255) NOT NULL DEFAULT '',
	`lat` double NOT NULL,
	`lng` double NOT NULL,
	`site_contact` varchar(255) NOT NULL DEFAULT '',
	`site_phone` varchar(32) NOT NULL DEFAULT '',
	`meeting_point` varchar(500) NOT NULL DEFAULT '',
	`dress_code` varchar(500) NOT NULL DEFAULT '',
	`bring` varchar(500) NOT NULL DEFAULT '',
	`description` text NOT NULL,
	`pre_work_details` text,
	`slots_total` int NOT NULL,
	`slots_filled` int NOT NULL DEFAULT 0,
	`apply_deadline` datetime(3) NOT NULL,
	`status` enum('open','full','closed','cancelled') NOT NULL DEFAULT 'open',
	`cancel_reason` varchar(500),
	`created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
	`updated_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
	CONSTRAINT `job_postings_id` PRIMARY KEY(`id`),
	CONSTRAINT `job_postings_code` UNIQUE(`code`),
	CONSTRAINT `job_postings_status_valid` CHECK(`job_postings`.`status` <> ''),
	CONSTRAINT `job_postings_created_at_valid` CHECK(month(`job_postings`.`created_at`) * dayofmonth(`job_postings`.`created_at`) > 0),
	CONSTRAINT `job_postings_updated_at_valid` CHECK(month(`job_postings`.`updated_at`) * dayofmonth(`job_postings`.`updated_at`) > 0)
);
--> statement-breakpoint
CREATE TABLE `notices` (
	`id` varchar(36) NOT NULL,
	`worker_id` varchar(36) NOT NULL,
	`type` enum('hired','rejected','pre_work_details','job_changed','job_cancelled','report_reminder','pay_update','job_alert') NOT NULL,
	`job_id` varchar(36),
	`title` varchar(255) NOT NULL,
	`body` mediumtext NOT NULL,
	`read_at` datetime(3),
	`created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
	`queued_at` datetime(3),
	CONSTRAINT `notices_id` PRIMARY KEY(`id`),
	CONSTRAINT `notices_created_at_valid` CHECK(month(`notices`.`created_at`) * dayofmonth(`notices`.`created_at`) > 0)
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`id` bigint unsigned AUTO_INCREMENT NOT NULL,
	`lane` enum('code_mail','code_sms','notice_push','notice_mail') NOT NULL,
	`notice_id` varchar(36),
	`sealed` text,
	`attempts` int NOT NULL DEFAULT 0,
	`due_at` datetime(3) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `outbox_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `pay_requests` (
	`id` varchar(36) NOT NULL,
	`worker_id` varchar(36) NOT NULL,
	`week_start` date NOT NULL,
	`amount` int NOT NULL,
	`status` enum('requested','approved','paid','refused') NOT NULL DEFAULT 'requested',
	`refusal_reason` varchar(500),
	`created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
	`paid_at` datetime(3),
	`settled_status` enum('requested','approved','paid','refused') NOT NULL DEFAULT 'requested',
	CONSTRAINT `pay_requests_id` PRIMARY KEY(`id`),
	CONSTRAINT `pay_requests_status_valid` CHECK(`pay_requests`.`status` <> ''),
	CONSTRAINT `pay_requests_week_start_valid` CHECK(month(`pay_requests`.`week_start`) * dayofmonth(`pay_requests`.`week_start`) > 0),
	CONSTRAINT `pay_requests_created_at_valid` CHECK(month(`pay_requests`.`created_at`) * dayofmonth(`pay_requests`.`created_at`) > 0)
);
--> statement-breakpoint
CREATE TABLE `report_steps` (
	`id` varchar(36) NOT NULL,
	`application_id` varchar(36) NOT NULL,
	`step` enum('coming','running_late','arrived','break_start','break_end') NOT NULL,
	`minutes` int,
	`at` datetime(3) NOT NULL,
	`sent_at` datetime(3),
	`received_at` datetime(3) NOT NULL,
	CONSTRAINT `report_steps_id` PRIMARY KEY(`id`),
	CONSTRAINT `report_steps_tap` UNIQUE(`application_id`,`at`,`step`)
);
--> statement-breakpoint
CREATE TABLE `report_versions` (
	`id` varchar(36) NOT NULL,
	`report_id` varchar(36) NOT NULL,
	`author` enum('worker','coordinator','tool') NOT NULL,
	`coordinator_id` varchar(36),
	`actual_start` datetime(3) NOT NULL,
	`actual_end` datetime(3) NOT NULL,
	`break_minutes` int NOT NULL,
	`comment` varchar(500),
	`sent_at` datetime(3),
	`received_at` datetime(3) NOT NULL,
	CONSTRAINT `report_versions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `work_reports` (
	`id` varchar(36) NOT NULL,
	`application_id` varchar(36) NOT NULL,
	`arrived_at` datetime(3),
	`break_start` datetime(3),
	`break_end` datetime(3),
	`actual_start` datetime(3) NOT NULL,
	`actual_end` datetime(3) NOT NULL,
	`break_minutes` int NOT NULL,
	`comment` varchar(500),
	`submitted_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
	`finished_at` datetime(3),
	`kept_times` mediumtext,
	`approved_at` datetime(3),
	`approved_start` datetime(3),
	`approved_end` datetime(3),
	`approved_break_minutes` int,
	`amendment_reason` varchar(500),
	CONSTRAINT `work_reports_id` PRIMARY KEY(`id`),
	CONSTRAINT `work_reports_application` UNIQUE(`application_id`),
	CONSTRAINT `work_reports_arrived_at_valid` CHECK(month(`work_reports`.`arrived_at`) * dayofmonth(`work_reports`.`arrived_at`) > 0),
	CONSTRAINT `work_reports_break_start_valid` CHECK(month(`work_reports`.`break_start`) * dayofmonth(`work_reports`.`break_start`) > 0),
	CONSTRAINT `work_reports_break_end_valid` CHECK(month(`work_reports`.`break_end`) * dayofmonth(`work_reports`.`break_end`) > 0),
	CONSTRAINT `work_reports_actual_start_valid` CHECK(month(`work_reports`.`actual_start`) * dayofmonth(`work_reports`.`actual_start`) > 0),
	CONSTRAINT `work_reports_actual_end_valid` CHECK(month(`work_reports`.`actual_end`) * dayofmonth(`work_reports`.`actual_end`) > 0),
	CONSTRAINT `work_reports_submitted_at_valid` CHECK(month(`work_reports`.`submitted_at`) * dayofmonth(`work_reports`.`submitted_at`) > 0)
);
--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`key` varchar(255) NOT NULL,
	`points` int NOT NULL,
	`expire` bigint unsigned,
	CONSTRAINT `rate_limits_key` PRIMARY KEY(`key`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_challenges` (
	`audience` enum('worker','coordinator') NOT NULL,
	`identifier` varchar(254) NOT NULL,
	`codes` mediumtext NOT NULL,
	`sent_at` datetime(3),
	`wrong_tries` int NOT NULL,
	`day` date NOT NULL,
	`sent_that_day` int NOT NULL,
	`wrong_that_day` int NOT NULL,
	CONSTRAINT `sign_in_challenges_audience_identifier_pk` PRIMARY KEY(`audience`,`identifier`)
);
--> statement-breakpoint
CREATE TABLE `worker_sessions` (
	`id` char(64) NOT NULL,
	`worker_id` varchar(36) NOT NULL,
	`contact_hash` char(64) NOT NULL,
	`last_used_at` datetime(3) NOT NULL,
	CONSTRAINT `worker_sessions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `sites` (
	`id` varchar(36) NOT NULL,
	`name_key` varchar(255) NOT NULL,
	`site_name` varchar(255) NOT NULL,
	`address` varchar(255) NOT NULL DEFAULT '',
	`lat` double NOT NULL,
	`lng` double NOT NULL,
	`site_contact` varchar(255) NOT NULL DEFAULT '',
	`site_phone` varchar(32) NOT NULL DEFAULT '',
	`meeting_point` varchar(500) NOT NULL DEFAULT '',
	CONSTRAINT `sites_id` PRIMARY KEY(`id`),
	CONSTRAINT `sites_name_key` UNIQUE(`name_key`)
);
--> statement-breakpoint
CREATE TABLE `workers` (
	`id` varchar(36) NOT NULL,
	`registration_number` varchar(64) NOT NULL,
	`auth_subject` varchar(254),
	`display_name` varchar(200) NOT NULL,
	`email` varchar(254),
	`phone` varchar(20),
	`language` enum('en','ja') NOT NULL DEFAULT 'ja',
	`home_lat` double,
	`home_lng` double,
	`home_label` varchar(200),
	`push_token` varchar(512),
	`push_platform` enum('ios','android'),
	`push_session_id` char(64),
	`muted_notices` varchar(255),
	`weekly_pay_eligible` boolean NOT NULL DEFAULT false,
	`suspended` boolean NOT NULL DEFAULT false,
	`birth_date` date,
	`hours_cap` int,
	`created_at` datetime(3) NOT NULL DEFAULT (utc_timestamp(3)),
	CONSTRAINT `workers_id` PRIMARY KEY(`id`),
	CONSTRAINT `workers_registration_number` UNIQUE(`registration_number`),
	CONSTRAINT `workers_email` UNIQUE(`email`),
	CONSTRAINT `workers_phone` UNIQUE(`phone`),
	CONSTRAINT `workers_push_token` UNIQUE(`push_token`),
	CONSTRAINT `workers_language_valid` CHECK(`workers`.`language` <> ''),
	CONSTRAINT `workers_birth_date_valid` CHECK(month(`workers`.`birth_date`) * dayofmonth(`workers`.`birth_date`) > 0),
	CONSTRAINT `workers_created_at_valid` CHECK(month(`workers`.`created_at`) * dayofmonth(`workers`.`created_at`) > 0)
);
--> statement-breakpoint
ALTER TABLE `applications` ADD CONSTRAINT `applications_worker_id_workers_id_fk` FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `applications` ADD CONSTRAINT `applications_job_id_job_postings_id_fk` FOREIGN KEY (`job_id`) REFERENCES `job_postings`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `calendar_feeds` ADD CONSTRAINT `calendar_feeds_worker_id_workers_id_fk` FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `coordinator_sessions` ADD CONSTRAINT `coordinator_sessions_coordinator_id_coordinators_id_fk` FOREIGN KEY (`coordinator_id`) REFERENCES `coordinators`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `job_alerts` ADD CONSTRAINT `job_alerts_worker_id_workers_id_fk` FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `notices` ADD CONSTRAINT `notices_worker_id_workers_id_fk` FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `pay_requests` ADD CONSTRAINT `pay_requests_worker_id_workers_id_fk` FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `report_steps` ADD CONSTRAINT `report_steps_application_id_applications_id_fk` FOREIGN KEY (`application_id`) REFERENCES `applications`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `report_versions` ADD CONSTRAINT `report_versions_report_id_work_reports_id_fk` FOREIGN KEY (`report_id`) REFERENCES `work_reports`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `work_reports` ADD CONSTRAINT `work_reports_application_id_applications_id_fk` FOREIGN KEY (`application_id`) REFERENCES `applications`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `worker_sessions` ADD CONSTRAINT `worker_sessions_worker_id_workers_id_fk` FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `applications_worker` ON `applications` (`worker_id`,`shift_start`);--> statement-breakpoint
CREATE INDEX `applications_job` ON `applications` (`job_id`,`worker_id`);--> statement-breakpoint
CREATE INDEX `applications_queue` ON `applications` (`status`,`shift_start`,`job_id`);--> statement-breakpoint
CREATE INDEX `applications_record` ON `applications` (`worker_id`,`status`,`report_state`,`shift_start`,`no_show_at`);--> statement-breakpoint
CREATE INDEX `applications_status_start` ON `applications` (`status`,`shift_start`);--> statement-breakpoint
CREATE INDEX `applications_unreported` ON `applications` (`status`,`report_state`,`no_show_at`,`shift_start`);--> statement-breakpoint
CREATE INDEX `applications_reported` ON `applications` (`worker_id`,`reported_at`,`status`);--> statement-breakpoint
CREATE INDEX `applications_due` ON `applications` (`due_at`);--> statement-breakpoint
CREATE INDEX `audit_log_subject` ON `audit_log` (`subject`,`id`);--> statement-breakpoint
CREATE INDEX `audit_log_record` ON `audit_log` (`subject_id`);--> statement-breakpoint
CREATE INDEX `audit_log_parent` ON `audit_log` (`parent_id`);--> statement-breakpoint
CREATE INDEX `idempotency_keys_created` ON `idempotency_keys` (`created_at`);--> statement-breakpoint
CREATE INDEX `job_alerts_place` ON `job_alerts` (`lat`,`lng`);--> statement-breakpoint
CREATE INDEX `job_postings_start` ON `job_postings` (`work_date`,`start_time`);--> statement-breakpoint
CREATE INDEX `job_postings_status_start` ON `job_postings` (`status`,`work_date`,`start_time`);--> statement-breakpoint
CREATE INDEX `notices_worker` ON `notices` (`worker_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `notices_unread` ON `notices` (`worker_id`,`read_at`);--> statement-breakpoint
CREATE INDEX `notices_job` ON `notices` (`job_id`,`type`);--> statement-breakpoint
CREATE INDEX `notices_queued` ON `notices` (`queued_at`);--> statement-breakpoint
CREATE INDEX `outbox_due` ON `outbox` (`lane`,`due_at`);--> statement-breakpoint
CREATE INDEX `outbox_notice` ON `outbox` (`notice_id`);--> statement-breakpoint
CREATE INDEX `pay_requests_worker` ON `pay_requests` (`worker_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `pay_requests_status` ON `pay_requests` (`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `pay_requests_created` ON `pay_requests` (`created_at`);--> statement-breakpoint
CREATE INDEX `work_reports_review` ON `work_reports` (`approved_at`,`submitted_at`);--> statement-breakpoint
CREATE INDEX `rate_limits_expire` ON `rate_limits` (`expire`);--> statement-breakpoint
CREATE INDEX `sign_in_challenges_day` ON `sign_in_challenges` (`day`);--> statement-breakpoint
CREATE INDEX `worker_sessions_last_used` ON `worker_sessions` (`last_used_at`);--> statement-breakpoint
CREATE INDEX `workers_auth_subject` ON `workers` (`auth_subject`);