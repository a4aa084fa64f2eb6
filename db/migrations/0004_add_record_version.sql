ALTER TABLE "records" ADD COLUMN "updated_at" text NOT NULL;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "is_deleted" boolean NOT NULL;