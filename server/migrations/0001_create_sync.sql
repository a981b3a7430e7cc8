CREATE TABLE "sync_namespaces" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sync_namespaces_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"token_hash" text NOT NULL,
	"generation_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"last_sequence" bigint DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	"is_erased" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sync_namespaces_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"namespace_id" bigint NOT NULL,
	"id" text NOT NULL,
	"sequence" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"ciphertext" text NOT NULL,
	CONSTRAINT "sync_records_namespace_id_id_pk" PRIMARY KEY("namespace_id","id")
);
--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_namespace_id_sync_namespaces_id_fk" FOREIGN KEY ("namespace_id") REFERENCES "public"."sync_namespaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "sync_records_by_sequence" ON "sync_records" USING btree ("namespace_id","sequence");