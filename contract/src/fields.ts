import { z } from 'zod';

import { MAX_PAGE_SIZE } from './limits';
import { toTimestamp } from './rules/time-range';

const MAX_TIMESTAMP = Date.UTC(3000, 0);

/** Lowercase, as PostgreSQL returns it, so that equal ids compare as equal strings. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Give the time in ISO 8601 with a UTC offset, such as 2027-06-12T14:00:00Z.',
});

/** An instant in a request. PostgreSQL refuses some of the years that ISO 8601 can express. */
export const boundedInstantSchema = instantSchema.refine(
  (instant) => toTimestamp(instant) >= 0 && toTimestamp(instant) < MAX_TIMESTAMP,
  'Choose a year between 1970 and 2999.',
);

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE, `Ask for at most ${MAX_PAGE_SIZE} items at a time.`)
    .default(60),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}

/** Counts Unicode code points, so that an emoji is not counted as two characters. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** One line of user text, in NFC, with control characters and runs of whitespace collapsed. */
export function createLineSchema(maxLength: number, requiredMessage: string) {
  return z
    .string(requiredMessage)
    .overwrite((text) =>
      text
        .normalize('NFC')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    )
    .min(1, requiredMessage)
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

/** User text that may span lines, in NFC, with `\n` line breaks and no other control characters. */
export function createParagraphSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) =>
      text
        .normalize('NFC')
        .replace(/\r\n?/g, '\n')
        .replace(/[^\P{Cc}\n\t]/gu, '')
        .trim(),
    )
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}
