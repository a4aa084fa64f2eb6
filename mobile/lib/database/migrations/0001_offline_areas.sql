CREATE TABLE `offline_areas` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`bbox` text NOT NULL,
	`style` text NOT NULL,
	`min_zoom` integer NOT NULL,
	`max_zoom` integer NOT NULL,
	`state` text NOT NULL,
	`failure` text,
	`estimated_bytes` integer NOT NULL,
	`bytes` integer NOT NULL,
	`progress` real NOT NULL,
	`created_at_ms` integer NOT NULL
);
