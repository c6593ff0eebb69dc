import { setImmediate } from 'node:timers/promises';

import type {
  ImagingCall,
  ImagingReply,
} from '@everyroll/backend/integrations/imaging/imaging-messages';
import { serveRequests } from '@everyroll/backend/integrations/subprocess/subprocess-server';

serveRequests(async ({ filePath }: ImagingCall): Promise<ImagingReply> => {
  if (filePath === 'crash') process.kill(process.pid, 'SIGKILL');
  await setImmediate();
  return { result: { width: 1, height: 1 } };
});
