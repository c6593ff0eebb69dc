import { serveRequests } from '../integrations/subprocess/subprocess-server';
import { loadModerationModel } from '../integrations/moderation/moderation-model';

serveRequests(await loadModerationModel());
