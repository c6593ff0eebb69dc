CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text NOT NULL,
	"email" text,
	"email_confirmed_at" timestamp (3) with time zone,
	"password_hash" text,
	"avatar_image_id" uuid,
	"push_token" text,
	"faces_enabled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alert_batches" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"item_count" integer NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_arrivals" (
	"media_id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "user_blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"sequence" integer NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_read_positions" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	CONSTRAINT "chat_read_positions_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "chat_sequences" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"last_sequence" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "platform_identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "platform_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"host_id" uuid NOT NULL,
	"public_slug" text,
	"invite_code" text NOT NULL,
	"allows_name_only_guests" boolean DEFAULT true NOT NULL,
	"cover_image_id" uuid,
	"recap_status" text DEFAULT 'none' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "events_public_slug_unique" UNIQUE("public_slug"),
	CONSTRAINT "events_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "former_members" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"is_removed" boolean NOT NULL,
	"excluded_from_public" boolean NOT NULL,
	CONSTRAINT "former_members_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"auto_send" boolean DEFAULT false NOT NULL,
	"wifi_only" boolean DEFAULT false NOT NULL,
	"paused" boolean DEFAULT false NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	"excluded_from_public" boolean DEFAULT false NOT NULL,
	"consent_start_at" timestamp (3) with time zone NOT NULL,
	"consent_end_at" timestamp (3) with time zone NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"last_scan_at" timestamp (3) with time zone,
	CONSTRAINT "memberships_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "sub_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"name" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_fingerprints" (
	"media_id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"perceptual_hash" bit(64) NOT NULL,
	"base_score" double precision NOT NULL,
	"is_marked_down" boolean DEFAULT false NOT NULL,
	"better_id" uuid
);
--> statement-breakpoint
CREATE TABLE "folder_items" (
	"folder_id" uuid NOT NULL,
	"media_id" uuid NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "folder_items_media_id_folder_id_pk" PRIMARY KEY("media_id","folder_id")
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hearts" (
	"media_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "hearts_media_id_user_id_pk" PRIMARY KEY("media_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "media_deletions" (
	"media_id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"deleted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_hashtags" (
	"media_id" uuid NOT NULL,
	"search_key" text NOT NULL,
	"hashtag" text NOT NULL,
	"event_id" uuid NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "media_hashtags_media_id_search_key_pk" PRIMARY KEY("media_id","search_key")
);
--> statement-breakpoint
CREATE TABLE "image_submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid,
	"user_id" uuid,
	"moderation" text DEFAULT 'pending' NOT NULL,
	CONSTRAINT "image_submissions_event_id_unique" UNIQUE("event_id"),
	CONSTRAINT "image_submissions_user_id_unique" UNIQUE("user_id"),
	CONSTRAINT "image_submissions_one_owner" CHECK (num_nonnulls(event_id, user_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "albums" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"visible_count" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"sub_event_id" uuid,
	"device_asset_id" text NOT NULL,
	"content_hash" text NOT NULL,
	"kind" text NOT NULL,
	"source" text NOT NULL,
	"mime_type" text NOT NULL,
	"bytes" bigint NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"duration_sec" real,
	"thumbhash" text,
	"hashtags" text[] DEFAULT '{}' NOT NULL,
	"has_edited_hashtags" boolean DEFAULT false NOT NULL,
	"quality_score" real,
	"heart_count" integer DEFAULT 0 NOT NULL,
	"moderation" text DEFAULT 'pending' NOT NULL,
	"has_moderated_clip" boolean DEFAULT false NOT NULL,
	"review" text,
	"is_outside_window" boolean DEFAULT false NOT NULL,
	"failure_message" text,
	"interrupted_attempt_count" integer DEFAULT 0 NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"state" text GENERATED ALWAYS AS (case
          when deleted_at is not null then 'deleted'
          when moderation = 'blocked' or is_outside_window or failure_message is not null then 'hidden'
          when moderation = 'pending' then 'processing'
          else 'visible' end) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "storage_usage" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"bytes" bigint NOT NULL,
	CONSTRAINT "storage_usage_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "pending_upload_reports" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"installation_id" uuid NOT NULL,
	"item_count" integer NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pending_upload_reports_event_id_session_id_pk" PRIMARY KEY("event_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "face_erasures" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"erasure_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "person_tags" (
	"media_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"confidence" real NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"event_id" uuid NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "person_tags_media_id_user_id_pk" PRIMARY KEY("media_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "tag_rejections" (
	"media_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "tag_rejections_media_id_user_id_pk" PRIMARY KEY("media_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recap_schedules" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"album_revision" integer NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"first_changed_at" timestamp (3) with time zone,
	"last_changed_at" timestamp (3) with time zone NOT NULL,
	"next_run_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "recap_segments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recap_update_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recaps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"user_id" uuid,
	"film" jsonb,
	"previous_film" jsonb,
	"planned_segment_hashes" text[] NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"is_announced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "recaps_owner_unique" UNIQUE NULLS NOT DISTINCT("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"media_id" uuid,
	"message_id" uuid,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "album_exports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"scope" jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "walls" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"slug" text NOT NULL,
	"shows_invite" boolean NOT NULL,
	CONSTRAINT "walls_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "server_secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "storage_deletions" (
	"prefix" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "resumable_uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	"total_bytes" bigint NOT NULL,
	"received_bytes" bigint DEFAULT 0 NOT NULL,
	"media_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upload_parts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"upload_id" uuid NOT NULL,
	"start_offset" bigint NOT NULL,
	"end_offset" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_batches" ADD CONSTRAINT "alert_batches_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_arrivals" ADD CONSTRAINT "media_arrivals_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_read_positions" ADD CONSTRAINT "chat_read_positions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_read_positions" ADD CONSTRAINT "chat_read_positions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_sequences" ADD CONSTRAINT "chat_sequences_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_identities" ADD CONSTRAINT "platform_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sub_events" ADD CONSTRAINT "sub_events_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_fingerprints" ADD CONSTRAINT "media_fingerprints_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_fingerprints" ADD CONSTRAINT "media_fingerprints_better_id_media_fingerprints_media_id_fk" FOREIGN KEY ("better_id") REFERENCES "public"."media_fingerprints"("media_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folder_items" ADD CONSTRAINT "folder_items_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folder_items" ADD CONSTRAINT "folder_items_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hearts" ADD CONSTRAINT "hearts_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hearts" ADD CONSTRAINT "hearts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_deletions" ADD CONSTRAINT "media_deletions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_hashtags" ADD CONSTRAINT "media_hashtags_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "image_submissions" ADD CONSTRAINT "image_submissions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "image_submissions" ADD CONSTRAINT "image_submissions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "albums" ADD CONSTRAINT "albums_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_sub_event_id_sub_events_id_fk" FOREIGN KEY ("sub_event_id") REFERENCES "public"."sub_events"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "storage_usage" ADD CONSTRAINT "storage_usage_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "storage_usage" ADD CONSTRAINT "storage_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_upload_reports" ADD CONSTRAINT "pending_upload_reports_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_upload_reports" ADD CONSTRAINT "pending_upload_reports_membership_fk" FOREIGN KEY ("event_id","user_id") REFERENCES "public"."memberships"("event_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "face_erasures" ADD CONSTRAINT "face_erasures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "person_tags" ADD CONSTRAINT "person_tags_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "person_tags" ADD CONSTRAINT "person_tags_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "person_tags" ADD CONSTRAINT "person_tags_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tag_rejections" ADD CONSTRAINT "tag_rejections_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tag_rejections" ADD CONSTRAINT "tag_rejections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recap_schedules" ADD CONSTRAINT "recap_schedules_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recap_segments" ADD CONSTRAINT "recap_segments_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recap_update_requests" ADD CONSTRAINT "recap_update_requests_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recaps" ADD CONSTRAINT "recaps_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recaps" ADD CONSTRAINT "recaps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_message_id_chat_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."chat_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "album_exports" ADD CONSTRAINT "album_exports_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "album_exports" ADD CONSTRAINT "album_exports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "walls" ADD CONSTRAINT "walls_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resumable_uploads" ADD CONSTRAINT "resumable_uploads_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resumable_uploads" ADD CONSTRAINT "resumable_uploads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_parts" ADD CONSTRAINT "upload_parts_upload_id_resumable_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."resumable_uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alerts_user_id_created_at_index" ON "alerts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "alerts_event_id_index" ON "alerts" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "media_arrivals_event_id_index" ON "media_arrivals" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "user_blocks_blocked_id_index" ON "user_blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_event_id_sequence_index" ON "chat_messages" USING btree ("event_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_sender_id_event_id_client_id_index" ON "chat_messages" USING btree ("sender_id","event_id","client_id");--> statement-breakpoint
CREATE INDEX "chat_read_positions_user_id_index" ON "chat_read_positions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "platform_identities_user_id_index" ON "platform_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "events_host_id_index" ON "events" USING btree ("host_id");--> statement-breakpoint
CREATE INDEX "former_members_user_id_index" ON "former_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sub_events_event_id_start_at_index" ON "sub_events" USING btree ("event_id","start_at");--> statement-breakpoint
CREATE INDEX "media_fingerprints_event_id_captured_at_index" ON "media_fingerprints" USING btree ("event_id","captured_at");--> statement-breakpoint
CREATE INDEX "media_fingerprints_better_id_index" ON "media_fingerprints" USING btree ("better_id");--> statement-breakpoint
CREATE INDEX "media_fingerprints_outdated_rank_index" ON "media_fingerprints" USING btree ("media_id") WHERE "media_fingerprints"."is_marked_down" and "media_fingerprints"."better_id" is null;--> statement-breakpoint
CREATE INDEX "folder_items_folder_id_captured_at_media_id_index" ON "folder_items" USING btree ("folder_id","captured_at","media_id");--> statement-breakpoint
CREATE UNIQUE INDEX "folders_name_index" ON "folders" USING btree ("event_id","owner_id",lower("name"));--> statement-breakpoint
CREATE INDEX "folders_owner_id_index" ON "folders" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "hearts_user_id_index" ON "hearts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "media_deletions_event_id_deleted_at_index" ON "media_deletions" USING btree ("event_id","deleted_at");--> statement-breakpoint
CREATE INDEX "media_hashtags_event_id_search_key_captured_at_media_id_index" ON "media_hashtags" USING btree ("event_id","search_key","captured_at","media_id");--> statement-breakpoint
CREATE UNIQUE INDEX "media_uploader_id_event_id_device_asset_id_index" ON "media" USING btree ("uploader_id","event_id","device_asset_id");--> statement-breakpoint
CREATE UNIQUE INDEX "media_event_id_content_hash_index" ON "media" USING btree ("event_id","content_hash");--> statement-breakpoint
CREATE INDEX "media_sub_event_id_index" ON "media" USING btree ("sub_event_id");--> statement-breakpoint
CREATE INDEX "media_processing_index" ON "media" USING btree ("kind","uploader_id") WHERE state = 'processing';--> statement-breakpoint
CREATE INDEX "media_outdated_score_index" ON "media" USING btree ("state") WHERE (state = 'visible') = (quality_score is null);--> statement-breakpoint
CREATE INDEX "media_blocked_index" ON "media" USING btree ("event_id") WHERE moderation = 'blocked';--> statement-breakpoint
CREATE INDEX "media_arrival_index" ON "media" USING btree ("event_id","created_at") WHERE state = 'visible';--> statement-breakpoint
CREATE INDEX "media_gallery_index" ON "media" USING btree ("event_id","captured_at","id") WHERE state = 'visible';--> statement-breakpoint
CREATE INDEX "media_uploader_index" ON "media" USING btree ("event_id","uploader_id","captured_at","id") WHERE state = 'visible';--> statement-breakpoint
CREATE INDEX "media_sub_event_index" ON "media" USING btree ("event_id","sub_event_id","captured_at","id") WHERE state = 'visible' and sub_event_id is not null;--> statement-breakpoint
CREATE INDEX "media_kind_index" ON "media" USING btree ("event_id","kind","captured_at","id") WHERE state = 'visible';--> statement-breakpoint
CREATE INDEX "media_loved_index" ON "media" USING btree ("event_id","heart_count","captured_at","id") WHERE state = 'visible' and heart_count > 0;--> statement-breakpoint
CREATE INDEX "media_own_index" ON "media" USING btree ("uploader_id","captured_at","id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "storage_usage_user_id_index" ON "storage_usage" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pending_upload_reports_session_id_index" ON "pending_upload_reports" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "person_tags_event_id_user_id_captured_at_media_id_index" ON "person_tags" USING btree ("event_id","user_id","captured_at","media_id");--> statement-breakpoint
CREATE INDEX "person_tags_user_id_index" ON "person_tags" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tag_rejections_user_id_index" ON "tag_rejections" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "recap_schedules_next_run_at_index" ON "recap_schedules" USING btree ("next_run_at");--> statement-breakpoint
CREATE UNIQUE INDEX "recap_segments_event_id_hash_index" ON "recap_segments" USING btree ("event_id","hash");--> statement-breakpoint
CREATE INDEX "recap_update_requests_event_id_index" ON "recap_update_requests" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "recaps_user_id_index" ON "recaps" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_event_id_index" ON "reports" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_media_id_reporter_id_index" ON "reports" USING btree ("media_id","reporter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_message_id_reporter_id_index" ON "reports" USING btree ("message_id","reporter_id");--> statement-breakpoint
CREATE INDEX "album_exports_expires_at_index" ON "album_exports" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "album_exports_event_id_index" ON "album_exports" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "album_exports_user_id_index" ON "album_exports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "storage_deletions_due_at_index" ON "storage_deletions" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "resumable_uploads_user_id_media_id_index" ON "resumable_uploads" USING btree ("user_id","media_id");--> statement-breakpoint
CREATE INDEX "resumable_uploads_event_id_media_id_index" ON "resumable_uploads" USING btree ("event_id","media_id");--> statement-breakpoint
CREATE INDEX "resumable_uploads_expires_at_index" ON "resumable_uploads" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "upload_parts_upload_id_index" ON "upload_parts" USING btree ("upload_id");