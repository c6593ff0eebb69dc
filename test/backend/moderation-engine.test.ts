import { createModelModerator } from '@everyroll/backend/integrations/moderation/model-moderator';
import { MODERATION_INPUT_SIZE } from '@everyroll/backend/integrations/moderation/moderator';
import { getVerdict } from '@everyroll/backend/integrations/moderation/verdict';
import { MODERATION_CLASSES } from '@everyroll/models/moderation/specification';
import { afterAll, expect, test } from 'vitest';

const moderator = createModelModerator();
afterAll(() => moderator.close());

test.each<[Record<string, number>, string]>([
  [{ Porn: 0.7, Neutral: 0.3 }, 'blocked'],
  [{ Porn: 0.4, Hentai: 0.4, Neutral: 0.2 }, 'blocked'],
  [{ Porn: 0.69, Neutral: 0.31 }, 'ok'],
  [{ Sexy: 1 }, 'ok'],
  [{ Drawing: 1 }, 'ok'],
])('the verdict on %j is %s', (probabilityByClass, expectedVerdict) => {
  const probabilities = MODERATION_CLASSES.map((name) => probabilityByClass[name] ?? 0);

  expect(getVerdict(probabilities)).toBe(expectedVerdict);
});

test.each([[[]], [[NaN, NaN, NaN, NaN, NaN]]])(
  'the output %o gives no verdict',
  (probabilities) => {
    expect(() => getVerdict(probabilities)).toThrow('Invalid moderation probabilities');
  },
);

test('the real engine passes a grey picture', async () => {
  const pixels = new Uint8Array(MODERATION_INPUT_SIZE ** 2 * 3).fill(128);

  expect(await moderator.classifyImage(pixels)).toBe('ok');
});

test('the real engine gives no verdict on pixels of the wrong size', async () => {
  await expect(moderator.classifyImage(new Uint8Array(12))).rejects.toMatchObject({
    cause: { message: expect.stringContaining('received 12') },
  });
});
