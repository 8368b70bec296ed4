CREATE TABLE `cached_foods` (
	`id` text PRIMARY KEY NOT NULL,
	`food` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`record_id` text PRIMARY KEY NOT NULL,
	`mutation_id` text NOT NULL,
	`is_rejected` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`data` text,
	`updated_at` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`date` text GENERATED ALWAYS AS (iif(deleted, null, data ->> 'date')) STORED
);
--> statement-breakpoint
CREATE INDEX `records_type_date` ON `records` (`type`,`date`);--> statement-breakpoint
CREATE INDEX `records_deleted` ON `records` (`id`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `sync_state` (
	`device_id` text PRIMARY KEY NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`is_restored` integer DEFAULT false NOT NULL
);
