DROP INDEX "sync_records_user_id_version_index";--> statement-breakpoint
CREATE INDEX "sync_records_user_id_version_index" ON "sync_records" USING btree ("user_id","version") WHERE version > 0;