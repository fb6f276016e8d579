CREATE TABLE "email_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderators" (
	"email" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nonces" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"access_hash" text NOT NULL,
	"refresh_hash" text NOT NULL,
	"salt" text NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_access_hash_unique" UNIQUE("access_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"email" text,
	"display_name" text,
	"pending_display_name" text,
	"display_name_submitted_at" timestamp (3) with time zone,
	"display_name_rejection" text,
	"apple_grant" jsonb,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_issuer_subject_unique" UNIQUE("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "brands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"author_id" uuid,
	"rejection_reason" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"search_text" text NOT NULL,
	"grams" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shared_doses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"author_id" uuid,
	"rejection_reason" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"type_id" uuid NOT NULL,
	"recipe" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tea_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"author_id" uuid,
	"rejection_reason" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"search_text" text NOT NULL,
	"brand_id" uuid NOT NULL,
	"merged_ids" uuid[] DEFAULT '{}' NOT NULL,
	"avg_rating" double precision,
	"rating_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "type_ratings" (
	"type_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "type_ratings_type_id_user_id_pk" PRIMARY KEY("type_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"answer" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "area_keys" (
	"area" integer NOT NULL,
	"key" text NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"emirate" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"author_id" uuid,
	"rejection_reason" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"country_code" text DEFAULT 'AE' NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"address" text DEFAULT '' NOT NULL,
	"hours" text DEFAULT '' NOT NULL,
	"consented" boolean DEFAULT false NOT NULL,
	"phone" text,
	"instagram" text,
	"starts_at" text,
	"ends_at" text,
	"note" text DEFAULT '' NOT NULL,
	"import_key" text,
	CONSTRAINT "places_import_key_unique" UNIQUE("import_key"),
	CONSTRAINT "published_with_pin" CHECK (status <> 'published' or (lat, lon) is not null),
	CONSTRAINT "home_published_with_consent" CHECK (status <> 'published' or category <> 'home-business' or consented)
);
--> statement-breakpoint
CREATE TABLE "quotas" (
	"holder" text NOT NULL,
	"name" text NOT NULL,
	"day" date NOT NULL,
	"used" integer NOT NULL,
	CONSTRAINT "quotas_holder_name_day_pk" PRIMARY KEY("holder","name","day")
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"parent_id" uuid,
	"version" bigint NOT NULL,
	"record" json NOT NULL,
	"restamped_from" json,
	CONSTRAINT "sync_records_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brands" ADD CONSTRAINT "brands_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_doses" ADD CONSTRAINT "shared_doses_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_doses" ADD CONSTRAINT "shared_doses_type_id_tea_types_id_fk" FOREIGN KEY ("type_id") REFERENCES "public"."tea_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tea_types" ADD CONSTRAINT "tea_types_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tea_types" ADD CONSTRAINT "tea_types_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "type_ratings" ADD CONSTRAINT "type_ratings_type_id_tea_types_id_fk" FOREIGN KEY ("type_id") REFERENCES "public"."tea_types"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "type_ratings" ADD CONSTRAINT "type_ratings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_email_index" ON "users" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "brands_approved_name" ON "brands" USING btree ("name_key") WHERE status in ('published', 'hidden');--> statement-breakpoint
CREATE INDEX "brands_name_key_index" ON "brands" USING btree ("name_key");--> statement-breakpoint
CREATE INDEX "brands_grams_index" ON "brands" USING gin ("grams") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "brands_author_id_index" ON "brands" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "brands_created_at_index" ON "brands" USING btree ("created_at") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "shared_doses_type_id_created_at_id_index" ON "shared_doses" USING btree ("type_id","created_at","id");--> statement-breakpoint
CREATE INDEX "shared_doses_author_id_index" ON "shared_doses" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "shared_doses_created_at_index" ON "shared_doses" USING btree ("created_at") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "tea_types_approved_name" ON "tea_types" USING btree ("brand_id","name_key") WHERE status in ('published', 'hidden');--> statement-breakpoint
CREATE INDEX "tea_types_brand_id_name_key_index" ON "tea_types" USING btree ("brand_id","name_key");--> statement-breakpoint
CREATE INDEX "tea_types_author_id_index" ON "tea_types" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "tea_types_created_at_index" ON "tea_types" USING btree ("created_at") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "type_ratings_user_id_index" ON "type_ratings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_id_index" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "reports_target_id_reporter_id_index" ON "reports" USING btree ("target_id","reporter_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_created_at_index" ON "reports" USING btree ("created_at") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "area_keys_search_index" ON "area_keys" USING btree ("kind",key collate "C");--> statement-breakpoint
CREATE INDEX "places_status_created_at_index" ON "places" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "places_author_id_index" ON "places" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "sync_records_user_id_version_index" ON "sync_records" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "sync_records_user_id_parent_id_index" ON "sync_records" USING btree ("user_id","parent_id") WHERE parent_id is not null;--> statement-breakpoint
CREATE INDEX "sync_records_brewed_type_index" ON "sync_records" USING btree ("user_id",(record ->> 'typeId')) WHERE kind = 'brews';