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
--> statement-breakpoint
CREATE TABLE `favorites` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`synced_updated_at` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`zoom` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `markers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`synced_updated_at` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`icon` text NOT NULL,
	`color` text NOT NULL,
	`notes` text,
	`kind` text NOT NULL,
	`photo_id` text,
	`photo_path` text,
	`source_lat` real,
	`source_lon` real,
	`range_m` real,
	`bearing_deg` real,
	`approach_bearing_deg` real,
	`alt_m` real,
	`recorded_at` text
);
--> statement-breakpoint
CREATE TABLE `shapes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`synced_updated_at` text,
	`type` text NOT NULL,
	`coords` text NOT NULL,
	`holes` text,
	`radius_m` real,
	`length_m` real,
	`area_m_2` real,
	`color` text,
	`notes` text
);
--> statement-breakpoint
CREATE TABLE `track_points` (
	`track_id` text NOT NULL,
	`point_index` integer NOT NULL,
	`segment_index` integer NOT NULL,
	`t` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`alt_m` real,
	`accuracy_m` real,
	`speed_mps` real,
	PRIMARY KEY(`track_id`, `point_index`)
);
--> statement-breakpoint
CREATE TABLE `tracks` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`synced_updated_at` text,
	`color` text NOT NULL,
	`notes` text,
	`state` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`distance_m` real NOT NULL,
	`gain_m` real NOT NULL,
	`loss_m` real NOT NULL,
	`moving_sec` real NOT NULL,
	`moving_distance_m` real
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`track_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`started_at_ms` integer NOT NULL,
	`state_changed_at_ms` integer NOT NULL,
	`point_count` integer NOT NULL,
	`filter` text NOT NULL,
	`accumulator` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `track_summaries` (
	`track_id` text PRIMARY KEY NOT NULL,
	`distance_m` real NOT NULL,
	`outline` text NOT NULL,
	`profile` text NOT NULL
);
