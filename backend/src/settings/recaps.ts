import { statSync } from 'node:fs';

import { z } from 'zod';

export const recapSettings = {
  /** The width of recap films in pixels; the height is 16/9 of it. Smaller films cost less CPU. */
  RECAP_FILM_WIDTH: z.coerce
    .number()
    .min(90)
    .max(1080)
    .multipleOf(18, 'expected a multiple of 18, such as 1080, 720 or 540.')
    .default(1080),
  /** An audio file that replaces the generated soundtrack. It is repeated if it is too short. */
  RECAP_SOUNDTRACK_FILE: z
    .string()
    .refine(
      (filePath) => statSync(filePath, { throwIfNoEntry: false })?.isFile(),
      'expected the path of an existing audio file.',
    )
    .optional(),
  /** The soundtrack's tempo in beats per minute. A file's first beat must be at its start. */
  RECAP_SOUNDTRACK_BPM: z.coerce.number().min(60).max(200).default(100),
};
