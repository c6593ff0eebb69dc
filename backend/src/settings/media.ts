import { z } from 'zod';

export const mediaSettings = {
  /** The total size of the originals that one account may store, over all events. */
  ACCOUNT_QUOTA_GB: z.coerce.number().positive().default(500),
  /** The total size of the originals that one event may hold. */
  EVENT_QUOTA_GB: z.coerce.number().positive().default(2000),
};
