CREATE TABLE `records` (
	`entity` text NOT NULL,
	`id` text NOT NULL,
	`record` text NOT NULL,
	`field_timestamps` text NOT NULL,
	PRIMARY KEY(`entity`, `id`)
);
--> statement-breakpoint
CREATE TABLE `sync_cursor` (
	`cursor` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`entity` text NOT NULL,
	`id` text NOT NULL,
	`deleted_at` integer NOT NULL,
	PRIMARY KEY(`entity`, `id`)
);
