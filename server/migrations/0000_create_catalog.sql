CREATE TABLE "books" (
	"id" text PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"is_published" boolean NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	"source_path" text NOT NULL,
	"title" text NOT NULL,
	"author" text NOT NULL,
	"language" text NOT NULL,
	"category" text NOT NULL,
	"page_direction_override" text,
	"processing_key" text NOT NULL,
	"pdf_hash" text NOT NULL,
	"file_size" integer NOT NULL,
	"page_count" integer NOT NULL,
	"has_outline" boolean NOT NULL,
	"detected_page_direction" text NOT NULL,
	"cover_hash" text NOT NULL,
	"cover_color" text NOT NULL,
	"thumbnail_hash" text NOT NULL,
	"text_hash" text NOT NULL,
	"text_file_size" integer NOT NULL,
	"text_status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "catalog_is_singleton" CHECK ("catalog"."is_singleton")
);
--> statement-breakpoint
INSERT INTO "catalog" ("version") VALUES (0);
