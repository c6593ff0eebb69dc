import sharp from 'sharp';

import { serveRequests } from '../integrations/subprocess/subprocess-server';
import { loadTaggingModels } from '../integrations/tagging/tagging-models';

// Tagging is background work: it stays on one core and keeps no decoded picture.
sharp.concurrency(1);
sharp.cache(false);

const classifierDirectory = process.argv[2];
serveRequests(await loadTaggingModels(classifierDirectory));
