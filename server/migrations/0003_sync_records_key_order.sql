ALTER TABLE "sync_records" DROP CONSTRAINT "sync_records_user_id_id_pk";--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_id_user_id_pk" PRIMARY KEY("id","user_id");