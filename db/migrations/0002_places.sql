CREATE TABLE "place_words" (
	"word" text PRIMARY KEY NOT NULL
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
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "track_points" ADD CONSTRAINT "track_points_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "places_search_name_index" ON "places" USING btree ("search_name");--> statement-breakpoint
CREATE INDEX "places_search_words_index" ON "places" USING gin ("search_words");--> statement-breakpoint
CREATE INDEX "places_world_point_index" ON "places" USING gist ("world_point");--> statement-breakpoint
CREATE UNIQUE INDEX "records_sequence_index" ON "records" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "records_attachment_index" ON "records" USING btree ("user_id","attachment_id") WHERE "records"."attachment_id" is not null;