CREATE TABLE "products" (
	"barcode" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_local" text NOT NULL,
	"brand" text,
	"illustration" text NOT NULL,
	"portions" jsonb NOT NULL,
	"kcal_per_100" double precision NOT NULL,
	"protein_per_100" double precision NOT NULL,
	"carbs_per_100" double precision NOT NULL,
	"fat_per_100" double precision NOT NULL,
	"is_kcal_calculated" boolean NOT NULL,
	"modified_at" timestamp with time zone,
	"is_reviewed" boolean NOT NULL,
	"scan_count" integer NOT NULL,
	"search_tier" smallint NOT NULL,
	"search_vector" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE INDEX "products_regional_search_index" ON "products" USING gin ("search_vector") WHERE "products"."search_tier" = 0;--> statement-breakpoint
CREATE INDEX "products_popular_search_index" ON "products" USING gin ("search_vector") WHERE "products"."search_tier" = 1;--> statement-breakpoint
CREATE INDEX "products_other_search_index" ON "products" USING gin ("search_vector") WHERE "products"."search_tier" = 2;