CREATE TABLE `detached_photos` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_date` text NOT NULL,
	`entry_time` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`mood_id` text,
	`mood_score` integer,
	`word_count` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`is_purged` integer NOT NULL,
	`conflict_source_id` text,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entries_timeline` ON `entries` (`deleted_at`,`entry_date`,`entry_time`,`created_at`,`id`,`mood_score`,`mood_id`,`word_count`);--> statement-breakpoint
CREATE TABLE `entry_search` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`folded_body` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entry_threads` (
	`entry_id` text NOT NULL,
	`thread_id` text NOT NULL,
	PRIMARY KEY(`entry_id`, `thread_id`),
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entry_threads_thread` ON `entry_threads` (`thread_id`,`entry_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text NOT NULL,
	`entry_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`entry_id`, `id`),
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_id` ON `photos` (`id`);--> statement-breakpoint
CREATE TABLE `threads` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`colour` text NOT NULL,
	`emoji` text,
	`description` text,
	`archived` integer NOT NULL,
	`source` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `threads_name_key` ON `threads` (`name_key`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `entry_analyses` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`analysis` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `suggestion_entries` (
	`suggestion_id` text NOT NULL,
	`entry_id` text NOT NULL,
	`is_matched` integer NOT NULL,
	`evidence` text NOT NULL,
	PRIMARY KEY(`suggestion_id`, `entry_id`),
	FOREIGN KEY (`suggestion_id`) REFERENCES `suggestions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `suggestion_entries_entry` ON `suggestion_entries` (`entry_id`);--> statement-breakpoint
CREATE TABLE `suggestions` (
	`id` text PRIMARY KEY NOT NULL,
	`subject_key` text NOT NULL,
	`name` text NOT NULL,
	`emoji` text,
	`status` text NOT NULL,
	`sort_index` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `summaries` (
	`month` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`source_version` integer DEFAULT 0 NOT NULL,
	`content_version` integer DEFAULT 0 NOT NULL,
	`variant_index` integer DEFAULT 0 NOT NULL,
	`entry_count` integer DEFAULT 0 NOT NULL,
	`generated_at` integer,
	`is_read` integer DEFAULT false NOT NULL,
	`content` text
);
--> statement-breakpoint
CREATE TABLE `sync_files` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`remote_revision` text,
	`synced_revision` text,
	`modified_at` integer DEFAULT 0 NOT NULL,
	`problem` text,
	`was_referenced` integer DEFAULT false NOT NULL,
	`history` text,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `sync_files_changed` ON `sync_files` (`type`,`modified_at`) WHERE remote_revision is not synced_revision;--> statement-breakpoint
CREATE INDEX `sync_files_problem` ON `sync_files` (`problem`) WHERE problem is not null;--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`change_count` integer DEFAULT 1 NOT NULL,
	`priority` integer NOT NULL,
	PRIMARY KEY(`record_type`, `record_id`)
);
--> statement-breakpoint
CREATE INDEX `sync_queue_priority` ON `sync_queue` (`priority`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`account_id` text PRIMARY KEY NOT NULL,
	`device_id` text,
	`cursor` text,
	`accepts_erasures` integer NOT NULL,
	`format_version` integer NOT NULL,
	`last_synced_at` integer
);
--> statement-breakpoint
CREATE TABLE `thread_merges` (
	`thread_id` text PRIMARY KEY NOT NULL,
	`merged_into_id` text NOT NULL
);
