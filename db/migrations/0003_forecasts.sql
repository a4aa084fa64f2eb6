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
ALTER TABLE "forecast_blocks" ADD CONSTRAINT "forecast_blocks_run_id_forecast_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."forecast_runs"("id") ON DELETE cascade ON UPDATE no action;