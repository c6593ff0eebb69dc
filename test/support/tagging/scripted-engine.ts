import { serveRequests } from '@everyroll/backend/integrations/subprocess/subprocess-server';

export interface EngineRequest {
  behavior: 'reply' | 'throw' | 'crash' | 'hang';
  value?: number;
}

serveRequests(async ({ behavior, value }: EngineRequest) => {
  if (behavior === 'throw') throw new Error('Requested failure');
  if (behavior === 'crash') process.kill(process.pid, 'SIGKILL');
  if (behavior === 'hang') await new Promise(() => {});
  return { processId: process.pid, value };
});
