-- A JPEG does not compress further.
ALTER TABLE "documents" ALTER COLUMN "thumbnail" SET STORAGE EXTERNAL;--> statement-breakpoint
-- LZ4 takes much less CPU than the default, pglz. A server built without it keeps the default.
DO $$ BEGIN
	ALTER TABLE "documents" ALTER COLUMN "content" SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN NULL;
END $$;
