ALTER TABLE "requests" ADD COLUMN "changed_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL;--> statement-breakpoint
CREATE INDEX "requests_changed_in_index" ON "requests" USING btree ("changed_in");