CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_email_code_hash_pk" PRIMARY KEY("email","code_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"plan" text DEFAULT 'free' NOT NULL,
	"pro_expires_at" timestamp with time zone,
	"units" text DEFAULT 'imperial' NOT NULL,
	"coord_format" text DEFAULT 'dd' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "forecast_blocks" (
	"run_id" integer NOT NULL,
	"block_index" integer NOT NULL,
	"forecast_hour" integer NOT NULL,
	"data" "bytea" NOT NULL,
	CONSTRAINT "forecast_blocks_run_id_block_index_forecast_hour_pk" PRIMARY KEY("run_id","block_index","forecast_hour")
);
--> statement-breakpoint
CREATE TABLE "forecast_runs" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "forecast_runs_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"model" text NOT NULL,
	"resolution_km" real NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"first_valid_at" timestamp with time zone NOT NULL,
	"last_valid_at" timestamp with time zone NOT NULL,
	"grid" jsonb NOT NULL,
	CONSTRAINT "forecast_runs_model_issued_at_unique" UNIQUE("model","issued_at")
);
--> statement-breakpoint
CREATE TABLE "place_words" (
	"word" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"county" text,
	"region" text,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"search_name" text NOT NULL,
	"search_words" "tsvector" NOT NULL,
	"world_point" "point" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_positions" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"t" timestamp with time zone NOT NULL,
	"heading_deg" double precision
);
--> statement-breakpoint
CREATE TABLE "share_contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"email" text NOT NULL,
	"accepted_by_user_id" uuid,
	"declined_at" timestamp with time zone,
	CONSTRAINT "share_contacts_owner_id_email_unique" UNIQUE("owner_id","email")
);
--> statement-breakpoint
CREATE TABLE "share_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"viewer_ids" uuid[] NOT NULL,
	"viewers_revision" integer DEFAULT 0 NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	CONSTRAINT "share_sessions_owner_id_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"byte_count" bigint NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "photos_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"updated_at" text NOT NULL,
	"is_deleted" boolean NOT NULL,
	"attachment_id" uuid,
	"byte_count" integer NOT NULL,
	"data" json NOT NULL,
	CONSTRAINT "records_user_id_id_type_pk" PRIMARY KEY("user_id","id","type")
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "track_points" (
	"user_id" uuid NOT NULL,
	"track_id" uuid NOT NULL,
	"gzipped_json" "bytea" NOT NULL,
	CONSTRAINT "track_points_user_id_track_id_pk" PRIMARY KEY("user_id","track_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forecast_blocks" ADD CONSTRAINT "forecast_blocks_run_id_forecast_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."forecast_runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_positions" ADD CONSTRAINT "live_positions_session_id_share_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."share_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_contacts" ADD CONSTRAINT "share_contacts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_contacts" ADD CONSTRAINT "share_contacts_accepted_by_user_id_users_id_fk" FOREIGN KEY ("accepted_by_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_sessions" ADD CONSTRAINT "share_sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_sessions" ADD CONSTRAINT "share_sessions_token_hash_sessions_token_hash_fk" FOREIGN KEY ("token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "track_points" ADD CONSTRAINT "track_points_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "place_words_word_index" ON "place_words" USING btree ("word" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "places_search_name_index" ON "places" USING btree ("search_name");--> statement-breakpoint
CREATE INDEX "places_search_words_index" ON "places" USING gin ("search_words");--> statement-breakpoint
CREATE INDEX "places_world_point_index" ON "places" USING gist ("world_point");--> statement-breakpoint
CREATE INDEX "share_contacts_email_index" ON "share_contacts" USING btree ("email");--> statement-breakpoint
CREATE INDEX "share_contacts_accepted_by_user_id_index" ON "share_contacts" USING btree ("accepted_by_user_id");--> statement-breakpoint
CREATE INDEX "share_sessions_token_hash_index" ON "share_sessions" USING btree ("token_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "records_sequence_index" ON "records" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "records_attachment_index" ON "records" USING btree ("user_id","attachment_id") WHERE "records"."attachment_id" is not null;