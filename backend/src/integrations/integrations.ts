import type { Settings } from '../settings/settings';
import { StartupError } from '../startup-error';
import { systemClock, type Clock } from './clock';
import { assertProgramsInstalled } from './external-programs';
import { ffmpegFilmEncoder, type FilmEncoder } from './film/film-encoder';
import type { Imaging } from './imaging/imaging';
import { createImagingProcess } from './imaging/imaging-process';
import { createSmtpMailer, type Mailer } from './mailer';
import { createMetadataRemover, type MetadataRemover } from './metadata/metadata-remover';
import { createModelModerator } from './moderation/model-moderator';
import type { Moderator } from './moderation/moderator';
import { createDiskStorage } from './storage/disk-storage';
import { createS3Storage } from './storage/s3-storage';
import type { Storage } from './storage/storage';
import { createModelTagger } from './tagging/model-tagger';
import type { Tagger } from './tagging/tagger';

/** The server's external dependencies, supplied by an entry point. */
export interface Integrations {
  clock: Clock;
  storage: Storage;
  imaging: Imaging;
  metadataRemover: MetadataRemover;
  filmEncoder: FilmEncoder;
  mailer: Mailer;
  moderator: Moderator;
  tagger: Tagger;
}

export function createStorage(settings: Settings): Storage {
  const {
    S3_URL: bucketUrl,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  if (!bucketUrl) return createDiskStorage(settings.MEDIA_DIR);
  if (!accessKeyId || !secretAccessKey) {
    throw new StartupError('S3_URL is set: also set S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }
  return createS3Storage({ bucketUrl, accessKeyId, secretAccessKey, region: settings.S3_REGION });
}

/** Each integration acquires its threads and connections on first use. */
export function createIntegrations(settings: Settings): Integrations {
  assertProgramsInstalled();
  return {
    clock: systemClock,
    storage: createStorage(settings),
    imaging: createImagingProcess(),
    metadataRemover: createMetadataRemover(),
    filmEncoder: ffmpegFilmEncoder,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    moderator: createModelModerator(),
    tagger: createModelTagger(settings),
  };
}

export async function closeIntegrations(integrations: Integrations): Promise<void> {
  await Promise.all([
    integrations.imaging.close(),
    integrations.metadataRemover.close(),
    integrations.moderator.close(),
    integrations.tagger.close(),
  ]);
}
