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
ALTER TABLE "live_positions" ADD CONSTRAINT "live_positions_session_id_share_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."share_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_contacts" ADD CONSTRAINT "share_contacts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_contacts" ADD CONSTRAINT "share_contacts_accepted_by_user_id_users_id_fk" FOREIGN KEY ("accepted_by_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_sessions" ADD CONSTRAINT "share_sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_sessions" ADD CONSTRAINT "share_sessions_token_hash_sessions_token_hash_fk" FOREIGN KEY ("token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "share_contacts_email_index" ON "share_contacts" USING btree ("email");--> statement-breakpoint
CREATE INDEX "share_contacts_accepted_by_user_id_index" ON "share_contacts" USING btree ("accepted_by_user_id");--> statement-breakpoint
CREATE INDEX "share_sessions_token_hash_index" ON "share_sessions" USING btree ("token_hash");