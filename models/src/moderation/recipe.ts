import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';

import { convertGraphModel } from '../onnx/converter';
import type { ModelRecipe } from '../recipe';
import { MODERATION_MODEL } from './specification';

export const moderationRecipe: ModelRecipe = {
  fileName: MODERATION_MODEL.fileName,
  async buildModel() {
    const { default: modelJson } = await MobileNetV2MidModel.modelJson();
    const shards = await Promise.all(MobileNetV2MidModel.weightBundles.map((load) => load()));
    return convertGraphModel({
      modelJson,
      weightBytes: Buffer.concat(shards.map((shard) => Buffer.from(shard.default, 'base64'))),
      inputShape: MODERATION_MODEL.inputShape,
      outputNodeNames: ['Identity'],
    });
  },
};
