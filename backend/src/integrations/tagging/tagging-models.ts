import { selectLabels } from './labels';
import { loadObjectDetector } from './object-detector';
import { loadSceneClassifier } from './scene-classifier';
import type { ImageLabels } from './tagger';

export async function loadTaggingModels(classifierDirectory: string | undefined) {
  const detectObjects = await loadObjectDetector();
  const classifyScene = classifierDirectory ? await loadSceneClassifier(classifierDirectory) : null;
  return async function labelImage(preview: Uint8Array): Promise<ImageLabels> {
    return selectLabels(await detectObjects(preview), (await classifyScene?.(preview)) ?? []);
  };
}
