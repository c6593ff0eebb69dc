import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { countCharacters, idParamsSchema } from './fields';
import { MAX_HASHTAG_COUNT } from './limits';
import { parseHashtags } from './rules/hashtags';

const MAX_HASHTAG_LENGTH = 40;
const MAX_TEXT_LENGTH = 1000;

export const hashtagsFormSchema = z.object({
  text: z
    .string('Type your hashtags, such as #cake #firstdance.')
    .max(MAX_TEXT_LENGTH, { error: 'That is too long for hashtags.', abort: true })
    .refine(
      (text) => /^[\s#,]*$/.test(text) || parseHashtags(text).length > 0,
      'Use letters or numbers in a hashtag.',
    )
    .refine(
      (text) => parseHashtags(text).length <= MAX_HASHTAG_COUNT,
      `Use ${MAX_HASHTAG_COUNT} hashtags or fewer.`,
    )
    .refine(
      (text) => parseHashtags(text).every((tag) => countCharacters(tag) <= MAX_HASHTAG_LENGTH),
      `Keep each hashtag to ${MAX_HASHTAG_LENGTH} characters or fewer.`,
    )
    .describe('Hashtags separated by # or commas, such as "#Cake, first dance". Empty for none.'),
});

export const hashtagEndpoints = {
  setHashtags: {
    method: 'PUT',
    path: '/media/:id/hashtags',
    summary: 'Replace the hashtags of your own item',
    access: 'media',
    params: idParamsSchema,
    body: hashtagsFormSchema,
    response: z.object({ hashtags: z.array(z.string()) }),
  },
} as const satisfies EndpointGroup;
