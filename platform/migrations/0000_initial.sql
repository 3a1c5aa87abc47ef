CREATE TABLE "certificates" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"id" text PRIMARY KEY NOT NULL,
	"document" text NOT NULL,
	"request_id" uuid NOT NULL,
	"relationship_id" text NOT NULL,
	"type" text NOT NULL,
	"state" text NOT NULL,
	"effect" text,
	"blocking_debt_ids" jsonb NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	"valid_until" date,
	"file_id" text,
	CONSTRAINT "certificates_ibgeCode_document_requestId_unique" UNIQUE("ibge_code","document","request_id")
);
--> statement-breakpoint
CREATE TABLE "charters" (
	"ibge_code" text PRIMARY KEY NOT NULL,
	"content" json NOT NULL,
	"updated_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"ibge_code" text PRIMARY KEY NOT NULL,
	"settings" jsonb NOT NULL,
	"available" boolean DEFAULT false NOT NULL,
	"key_hash" text,
	"webhook_key_hash" text,
	"data_as_of" date,
	"full_import_as_of" date,
	"version" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "cities_keyHash_unique" UNIQUE("key_hash"),
	CONSTRAINT "cities_webhookKeyHash_unique" UNIQUE("webhook_key_hash")
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"ibge_code" text NOT NULL,
	"position" bigint,
	"positioned_at" timestamp with time zone,
	"topic" text NOT NULL,
	"person_id" uuid,
	"urgent" boolean NOT NULL,
	"ids" text[]
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"ibge_code" text PRIMARY KEY NOT NULL,
	"last_position" bigint NOT NULL,
	"pruned_through" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"ibge_code" text NOT NULL,
	"kind" text NOT NULL,
	"as_of" date NOT NULL,
	"full_as_of" date,
	CONSTRAINT "imports_ibge_code_kind_pk" PRIMARY KEY("ibge_code","kind")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"ibge_code" text NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"person_id" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"message_id" text,
	"protocol" text,
	CONSTRAINT "notices_ibge_code_id_pk" PRIMARY KEY("ibge_code","id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"as_of" date NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"content_type" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	"sha256" text NOT NULL,
	CONSTRAINT "files_ibge_code_id_pk" PRIMARY KEY("ibge_code","id")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"as_of" date NOT NULL,
	"id" text NOT NULL,
	"number" text NOT NULL,
	"issued_at" date NOT NULL,
	"issuer_doc" text NOT NULL,
	"issuer_name" text NOT NULL,
	"taker_doc" text NOT NULL,
	"taker_name" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"file_id" text NOT NULL,
	CONSTRAINT "invoices_ibge_code_id_pk" PRIMARY KEY("ibge_code","id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"as_of" date NOT NULL,
	"id" text NOT NULL,
	"document" text NOT NULL,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"attachments" jsonb NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	"deemed_served_on" date,
	CONSTRAINT "messages_ibge_code_id_pk" PRIMARY KEY("ibge_code","id")
);
--> statement-breakpoint
CREATE TABLE "processes" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"as_of" date NOT NULL,
	"id" text NOT NULL,
	"document" text NOT NULL,
	"number" text NOT NULL,
	"subject" text NOT NULL,
	"step" text NOT NULL,
	"movements" jsonb NOT NULL,
	CONSTRAINT "processes_ibge_code_id_pk" PRIMARY KEY("ibge_code","id")
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"as_of" date NOT NULL,
	"id" text NOT NULL,
	"document" text NOT NULL,
	"title" text NOT NULL,
	"file_id" text NOT NULL,
	"state" text NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone,
	"acted_at" timestamp with time zone,
	"decline_reason" text,
	"acted_by" text,
	"acted_sha256" text,
	"request_id" uuid,
	CONSTRAINT "signatures_ibge_code_id_pk" PRIMARY KEY("ibge_code","id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"ibge_code" text NOT NULL,
	"id" text NOT NULL,
	"source" text NOT NULL,
	"txid" text,
	"barcode" text,
	"debt_id" text,
	"amount_cents" bigint NOT NULL,
	"refunded_cents" bigint DEFAULT 0 NOT NULL,
	"paid_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"state" text NOT NULL,
	"reason" text,
	"slip_id" text,
	"debt_ids" text[] DEFAULT '{}' NOT NULL,
	"same_as" text,
	"resolved_at" timestamp with time zone,
	"note" text,
	CONSTRAINT "payments_ibge_code_id_pk" PRIMARY KEY("ibge_code","id")
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"person_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"purpose" text NOT NULL,
	"valid_until" date NOT NULL,
	"spent_by" uuid,
	CONSTRAINT "codes_person_id_hash_pk" PRIMARY KEY("person_id","hash")
);
--> statement-breakpoint
CREATE TABLE "debts" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"as_of" date NOT NULL,
	"id" text NOT NULL,
	"relationship_id" text NOT NULL,
	"tax_type" text NOT NULL,
	"description" text NOT NULL,
	"year" smallint NOT NULL,
	"instalment" smallint,
	"instalment_count" smallint,
	"amount_cents" bigint NOT NULL,
	"principal_cents" bigint NOT NULL,
	"interest_cents" bigint NOT NULL,
	"fine_cents" bigint NOT NULL,
	"discount_cents" bigint NOT NULL,
	"due_date" date NOT NULL,
	"amount_valid_until" date NOT NULL,
	"status" text NOT NULL,
	"paid_at" timestamp with time zone,
	"suspended" boolean NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"under_review" boolean DEFAULT false NOT NULL,
	"payment_id" text,
	CONSTRAINT "debts_ibge_code_id_pk" PRIMARY KEY("ibge_code","id")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"as_of" date NOT NULL,
	"id" text NOT NULL,
	"relationship_id" text NOT NULL,
	"description" text NOT NULL,
	"debt_ids" text[] NOT NULL,
	"amount_cents" bigint NOT NULL,
	"valid_until" date NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	CONSTRAINT "offers_ibge_code_id_pk" PRIMARY KEY("ibge_code","id")
);
--> statement-breakpoint
CREATE TABLE "ownerships" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"as_of" date NOT NULL,
	"document" text NOT NULL,
	"relationship_id" text NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	CONSTRAINT "ownerships_ibge_code_document_relationship_id_pk" PRIMARY KEY("ibge_code","document","relationship_id")
);
--> statement-breakpoint
CREATE TABLE "people" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"as_of" date NOT NULL,
	"document" text NOT NULL,
	"person_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text,
	CONSTRAINT "people_ibge_code_document_pk" PRIMARY KEY("ibge_code","document"),
	CONSTRAINT "people_personId_unique" UNIQUE("person_id")
);
--> statement-breakpoint
CREATE TABLE "relationships" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"as_of" date NOT NULL,
	"id" text NOT NULL,
	"kind" text NOT NULL,
	"registration" text NOT NULL,
	"label" text NOT NULL,
	CONSTRAINT "relationships_ibge_code_id_pk" PRIMARY KEY("ibge_code","id")
);
--> statement-breakpoint
CREATE TABLE "representations" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"as_of" date NOT NULL,
	"cpf" text NOT NULL,
	"cnpj" text NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	CONSTRAINT "representations_ibge_code_cpf_cnpj_pk" PRIMARY KEY("ibge_code","cpf","cnpj")
);
--> statement-breakpoint
CREATE TABLE "slip_debts" (
	"slip_id" text NOT NULL,
	"ibge_code" text NOT NULL,
	"debt_id" text NOT NULL,
	"terms" jsonb NOT NULL,
	"live" boolean NOT NULL,
	CONSTRAINT "slip_debts_slip_id_debt_id_pk" PRIMARY KEY("slip_id","debt_id")
);
--> statement-breakpoint
CREATE TABLE "slip_requests" (
	"person_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"slip_id" text NOT NULL,
	CONSTRAINT "slip_requests_person_id_request_id_pk" PRIMARY KEY("person_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "slips" (
	"ibge_code" text NOT NULL,
	"version" bigint NOT NULL,
	"id" text PRIMARY KEY NOT NULL,
	"document" text NOT NULL,
	"relationship_ids" text[] NOT NULL,
	"debt_ids" text[] NOT NULL,
	"offer_id" text,
	"items" jsonb NOT NULL,
	"amount_cents" bigint NOT NULL,
	"due_date" date NOT NULL,
	"txid" text NOT NULL,
	"barcode" text NOT NULL,
	"barcode_line" text NOT NULL,
	"pix_code" text NOT NULL,
	"state" text NOT NULL,
	"retired_by" text,
	"issued_at" timestamp with time zone NOT NULL,
	"paid_at" timestamp with time zone,
	CONSTRAINT "slips_txid_unique" UNIQUE("txid"),
	CONSTRAINT "slips_barcode_unique" UNIQUE("barcode")
);
--> statement-breakpoint
ALTER TABLE "slip_debts" ADD CONSTRAINT "slip_debts_slip_id_slips_id_fk" FOREIGN KEY ("slip_id") REFERENCES "public"."slips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slip_requests" ADD CONSTRAINT "slip_requests_slip_id_slips_id_fk" FOREIGN KEY ("slip_id") REFERENCES "public"."slips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "changes_ibge_code_position_index" ON "changes" USING btree ("ibge_code","position");--> statement-breakpoint
CREATE INDEX "invoices_ibge_code_issuer_doc_id_index" ON "invoices" USING btree ("ibge_code","issuer_doc","id");--> statement-breakpoint
CREATE INDEX "invoices_ibge_code_taker_doc_id_index" ON "invoices" USING btree ("ibge_code","taker_doc","id");--> statement-breakpoint
CREATE INDEX "invoices_ibge_code_file_id_index" ON "invoices" USING btree ("ibge_code","file_id");--> statement-breakpoint
CREATE INDEX "messages_ibge_code_document_index" ON "messages" USING btree ("ibge_code","document");--> statement-breakpoint
CREATE INDEX "processes_ibge_code_document_index" ON "processes" USING btree ("ibge_code","document");--> statement-breakpoint
CREATE INDEX "signatures_ibge_code_document_index" ON "signatures" USING btree ("ibge_code","document");--> statement-breakpoint
CREATE INDEX "payments_slip_id_index" ON "payments" USING btree ("slip_id");--> statement-breakpoint
CREATE INDEX "payments_debt_ids_index" ON "payments" USING gin ("debt_ids");--> statement-breakpoint
CREATE INDEX "payments_ibge_code_state_index" ON "payments" USING btree ("ibge_code","state") WHERE state in ('received', 'review', 'unmatched');--> statement-breakpoint
CREATE INDEX "debts_ibge_code_relationship_id_index" ON "debts" USING btree ("ibge_code","relationship_id");--> statement-breakpoint
CREATE INDEX "offers_ibge_code_relationship_id_index" ON "offers" USING btree ("ibge_code","relationship_id");--> statement-breakpoint
CREATE INDEX "ownerships_ibge_code_relationship_id_index" ON "ownerships" USING btree ("ibge_code","relationship_id");--> statement-breakpoint
CREATE INDEX "people_ibge_code_email_index" ON "people" USING btree ("ibge_code","email");--> statement-breakpoint
CREATE INDEX "representations_ibge_code_cnpj_index" ON "representations" USING btree ("ibge_code","cnpj");--> statement-breakpoint
CREATE UNIQUE INDEX "slip_debts_ibge_code_debt_id_index" ON "slip_debts" USING btree ("ibge_code","debt_id") WHERE live;--> statement-breakpoint
CREATE INDEX "slips_ibge_code_document_index" ON "slips" USING btree ("ibge_code","document");