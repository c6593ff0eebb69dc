import { z } from 'zod';

export const mediaSettings = {
  /** The total size of the originals that one account may store, over all events. */
  ACCOUNT_QUOTA_GB: z.coerce.number().positive().default(500),
  /** The total size of the originals that one event may hold. */
  EVENT_QUOTA_GB: z.coerce.number().positive().default(2000),
  /** The bucket's address, such as http://127.0.0.1:8333/everyroll. Replaces MEDIA_DIR. */
  S3_URL: z
    .url({
      protocol: /^https?$/,
      error: 'expected an address such as https://s3.example.com/bucket.',
    })
    .optional(),
  /** Required with S3_URL. */
  S3_ACCESS_KEY_ID: z.string().optional(),
  /** Required with S3_URL. */
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  /** The region in request signatures. Most self-hosted stores accept the default. */
  S3_REGION: z.string().default('us-east-1'),
};
