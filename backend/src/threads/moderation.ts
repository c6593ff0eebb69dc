import { serveInference } from '../integrations/inference/inference-server';
import { loadModerationModel } from '../integrations/moderation/moderation-model';

serveInference(await loadModerationModel());
