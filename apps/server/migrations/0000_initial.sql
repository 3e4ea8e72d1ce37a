CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"provider_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sms_challenges" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone,
	"wrong_codes" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"touched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sms_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "demo_clock" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"offset_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"seq" bigserial PRIMARY KEY NOT NULL,
	"position" bigint,
	"type" text NOT NULL,
	"actor" text NOT NULL,
	"request_id" uuid NOT NULL,
	"quote_id" uuid,
	"extra_id" uuid,
	"notify_id" uuid,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "events_position_unique" UNIQUE("position")
);
--> statement-breakpoint
CREATE TABLE "extras" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigserial NOT NULL,
	"quote_id" uuid NOT NULL,
	"status" text NOT NULL,
	"title" text NOT NULL,
	"work" jsonb NOT NULL,
	"total" bigint NOT NULL,
	"partial" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "extras_total_positive" CHECK (total > 0)
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"owner" text NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"answer" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_owner_key_pk" PRIMARY KEY("owner","key")
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"seq" bigserial PRIMARY KEY NOT NULL,
	"action" text NOT NULL,
	"details" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider_id" uuid,
	"used_in" text,
	"jpeg" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_book" (
	"provider_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"seq" bigserial NOT NULL,
	"price" jsonb NOT NULL,
	CONSTRAINT "price_book_provider_id_key_hash_pk" PRIMARY KEY("provider_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "providers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"business_name" text NOT NULL,
	"category" text NOT NULL,
	"specialties" text[] NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"referral_code" text NOT NULL,
	"referred_by" uuid,
	"balance" bigint DEFAULT 0 NOT NULL,
	"stars_total" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"badge_rulings" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"earned_badges" text[] DEFAULT '{}' NOT NULL,
	"free_send_request_id" uuid,
	"notify_new_requests" boolean DEFAULT true NOT NULL,
	"notify_radius_km" integer DEFAULT 10 NOT NULL,
	"notices_read_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"purged_at" timestamp (3) with time zone,
	CONSTRAINT "providers_phone_unique" UNIQUE("phone"),
	CONSTRAINT "providers_referralCode_unique" UNIQUE("referral_code")
);
--> statement-breakpoint
CREATE TABLE "quote_versions" (
	"quote_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"offer" jsonb NOT NULL,
	"total" bigint NOT NULL,
	"commission_percent" numeric(5, 2) NOT NULL,
	"min_commission" bigint NOT NULL,
	"valid_until" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quote_versions_quote_id_version_pk" PRIMARY KEY("quote_id","version")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigserial NOT NULL,
	"request_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	"status" text NOT NULL,
	"closed_reason" text,
	"version" integer NOT NULL,
	"offer" jsonb NOT NULL,
	"total" bigint NOT NULL,
	"commission_percent" numeric(5, 2) NOT NULL,
	"min_commission" bigint NOT NULL,
	"valid_until" date NOT NULL,
	"partial" boolean NOT NULL,
	"coverage" jsonb NOT NULL,
	"commission_if_accepted" bigint NOT NULL,
	"charged" bigint DEFAULT 0 NOT NULL,
	"refunded" bigint DEFAULT 0 NOT NULL,
	"chosen_fulfilment" text,
	"loss" jsonb,
	"late_cancellation" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"auto_confirm_at" timestamp (3) with time zone,
	"confirmed_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "quotes_total_positive" CHECK (total > 0),
	CONSTRAINT "quotes_refunds_within_charges" CHECK (refunded between 0 and charged)
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigserial NOT NULL,
	"quote_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	"customer_hash" text NOT NULL,
	"stars" integer NOT NULL,
	"text" text NOT NULL,
	"badges" text[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_quoteId_unique" UNIQUE("quote_id"),
	CONSTRAINT "reviews_stars" CHECK (stars between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigserial NOT NULL,
	"referrer_id" uuid NOT NULL,
	"invitee_id" uuid NOT NULL,
	"earned_by_quote_id" uuid,
	"credit" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "referrals_inviteeId_unique" UNIQUE("invitee_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigserial NOT NULL,
	"quote_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"text" text NOT NULL,
	"photo_url" text,
	"status" text NOT NULL,
	"outcome" text,
	"refund" bigint DEFAULT 0 NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigserial NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"items" jsonb NOT NULL,
	"vehicle" jsonb,
	"fulfilment" text[] NOT NULL,
	"site_visit" boolean NOT NULL,
	"specialty" text NOT NULL,
	"photos" text[] NOT NULL,
	"area_lat" double precision NOT NULL,
	"area_lng" double precision NOT NULL,
	"area_label" text NOT NULL,
	"contact" jsonb,
	"deadline" date,
	"closes_on" date NOT NULL,
	"quote_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"commission_percent" numeric(5, 2) NOT NULL,
	"min_commission" bigint NOT NULL,
	CONSTRAINT "settings_one_row" CHECK (only_row)
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"quote_id" uuid PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"findings" text,
	"photos" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigserial NOT NULL,
	"provider_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"cause_id" uuid NOT NULL,
	"status" text NOT NULL,
	"amount" bigint NOT NULL,
	"balance_after" bigint,
	"quote_id" uuid,
	"arithmetic" jsonb,
	"payment_ref" text,
	"payment_url" text,
	"ask_gateway_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	CONSTRAINT "ledger_one_posting_per_cause" UNIQUE("reason","cause_id"),
	CONSTRAINT "ledger_sign" CHECK (case when reason in ('acceptance', 'extra', 'referral_reversal') then amount < 0 else amount > 0 end),
	CONSTRAINT "ledger_only_topups_wait" CHECK (status = 'succeeded' or (reason = 'topup' and status in ('pending', 'failed'))),
	CONSTRAINT "ledger_balance_when_succeeded" CHECK ((status = 'succeeded') = (balance_after is not null))
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_notify_id_providers_id_fk" FOREIGN KEY ("notify_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "extras" ADD CONSTRAINT "extras_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_book" ADD CONSTRAINT "price_book_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "providers" ADD CONSTRAINT "providers_referred_by_providers_id_fk" FOREIGN KEY ("referred_by") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_versions" ADD CONSTRAINT "quote_versions_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referrer_id_providers_id_fk" FOREIGN KEY ("referrer_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_invitee_id_providers_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_earned_by_quote_id_quotes_id_fk" FOREIGN KEY ("earned_by_quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_provider_id_index" ON "sessions" USING btree ("provider_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "sms_messages_phone_sent_at_index" ON "sms_messages" USING btree ("phone","sent_at");--> statement-breakpoint
CREATE INDEX "sms_messages_sent_at_index" ON "sms_messages" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "events_quote_id_index" ON "events" USING btree ("quote_id");--> statement-breakpoint
CREATE INDEX "events_notices" ON "events" USING btree ("notify_id","seq") WHERE notify_id is not null;--> statement-breakpoint
CREATE INDEX "events_unread" ON "events" USING btree ("notify_id") WHERE notify_id is not null and not read;--> statement-breakpoint
CREATE INDEX "extras_quote_id_index" ON "extras" USING btree ("quote_id");--> statement-breakpoint
CREATE INDEX "extras_expiring" ON "extras" USING btree ("expires_at") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "photos_provider_id_index" ON "photos" USING btree ("provider_id");--> statement-breakpoint
CREATE INDEX "photos_unused" ON "photos" USING btree ("created_at") WHERE used_in is null;--> statement-breakpoint
CREATE INDEX "price_book_provider_id_seq_index" ON "price_book" USING btree ("provider_id","seq");--> statement-breakpoint
CREATE INDEX "providers_leaving" ON "providers" USING btree ("deletion_requested_at") WHERE deletion_requested_at is not null and purged_at is null;--> statement-breakpoint
CREATE INDEX "quotes_provider_id_seq_index" ON "quotes" USING btree ("provider_id","seq");--> statement-breakpoint
CREATE INDEX "quotes_provider_id_status_seq_index" ON "quotes" USING btree ("provider_id","status","seq");--> statement-breakpoint
CREATE INDEX "quotes_request_id_index" ON "quotes" USING btree ("request_id");--> statement-breakpoint
CREATE UNIQUE INDEX "quotes_one_active" ON "quotes" USING btree ("request_id","provider_id") WHERE status not in ('withdrawn', 'expired');--> statement-breakpoint
CREATE UNIQUE INDEX "quotes_one_winner" ON "quotes" USING btree ("request_id") WHERE accepted_at is not null;--> statement-breakpoint
CREATE INDEX "quotes_expiring" ON "quotes" USING btree ("valid_until") WHERE status = 'sent';--> statement-breakpoint
CREATE INDEX "quotes_unconfirmed" ON "quotes" USING btree ("auto_confirm_at") WHERE status = 'completed';--> statement-breakpoint
CREATE INDEX "quotes_cancelled_late" ON "quotes" USING btree ("seq") WHERE late_cancellation is not null;--> statement-breakpoint
CREATE INDEX "reviews_provider_id_seq_index" ON "reviews" USING btree ("provider_id","seq");--> statement-breakpoint
CREATE INDEX "referrals_referrer_id_seq_index" ON "referrals" USING btree ("referrer_id","seq");--> statement-breakpoint
CREATE INDEX "reports_provider_id_seq_index" ON "reports" USING btree ("provider_id","seq");--> statement-breakpoint
CREATE INDEX "reports_quote_id_index" ON "reports" USING btree ("quote_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open" ON "reports" USING btree ("quote_id") WHERE status <> 'resolved';--> statement-breakpoint
CREATE INDEX "requests_open" ON "requests" USING btree ("seq") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "requests_closing" ON "requests" USING btree ("closes_on") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "ledger_provider_id_seq_index" ON "ledger" USING btree ("provider_id","seq");--> statement-breakpoint
CREATE INDEX "ledger_quote_id_index" ON "ledger" USING btree ("quote_id");--> statement-breakpoint
CREATE INDEX "ledger_pending" ON "ledger" USING btree ("ask_gateway_at") WHERE status = 'pending';