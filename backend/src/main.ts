import { createIntegrations } from './integrations/integrations';
import { runServerProcess } from './server-process';

await runServerProcess(createIntegrations);
