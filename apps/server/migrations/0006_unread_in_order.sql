DROP INDEX "events_unread";--> statement-breakpoint
CREATE INDEX "events_unread" ON "events" USING btree ("notify_id","seq") WHERE notify_id is not null and not read;