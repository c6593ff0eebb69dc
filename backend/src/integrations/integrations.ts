import type { Settings } from '../settings/settings';
import { systemClock, type Clock } from './clock';
import type { Imaging } from './imaging/imaging';
import { createImagingProcess } from './imaging/imaging-process';
import { createSmtpMailer, type Mailer } from './mailer';
import { createModelModerator } from './moderation/model-moderator';
import type { Moderator } from './moderation/moderator';
import { createDiskStorage } from './storage/disk-storage';
import type { Storage } from './storage/storage';
import { createModelTagger } from './tagging/model-tagger';
import type { Tagger } from './tagging/tagger';

/** The server's external dependencies, supplied by an entry point. */
export interface Integrations {
  clock: Clock;
  storage: Storage;
  imaging: Imaging;
  mailer: Mailer;
  moderator: Moderator;
  tagger: Tagger;
}

/** Each integration acquires its threads and connections on first use. */
export function createIntegrations(settings: Settings): Integrations {
  return {
    clock: systemClock,
    storage: createDiskStorage(settings.MEDIA_DIR),
    imaging: createImagingProcess(),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    moderator: createModelModerator(),
    tagger: createModelTagger(settings),
  };
}

export async function closeIntegrations(integrations: Integrations): Promise<void> {
  await Promise.all([
    integrations.imaging.close(),
    integrations.moderator.close(),
    integrations.tagger.close(),
  ]);
}
