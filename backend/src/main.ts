import { createIntegrations } from './integrations/integrations';
import { startServer } from './server';
import { parseSettings } from './settings/settings';
import { runEntryPoint } from './startup-error';

await runEntryPoint(async () => {
  const settings = parseSettings(process.env);
  const server = await startServer(settings, createIntegrations(settings));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop());
  }
});
