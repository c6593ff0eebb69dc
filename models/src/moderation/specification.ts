/** Takes 1x224x224x3 RGB in 0..1, and returns one probability for each of MODERATION_CLASSES. */
export const MODERATION_MODEL = {
  fileName: 'moderation.onnx',
  inputShape: [1, 224, 224, 3],
};

export const MODERATION_CLASSES = ['Drawing', 'Hentai', 'Neutral', 'Porn', 'Sexy'] as const;
