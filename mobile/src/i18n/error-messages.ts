import { PermissionDeniedError } from '@/device/files';
import { ApiError, NetworkError } from '@/services/api/api-error';

import { i18n } from './i18n';

/** Translates a sentence from the server or a shared schema. The English sentence is its key. */
export function translateSentence(sentence: string): string {
  return i18n.t(sentence, {
    defaultValue: sentence,
    keySeparator: false,
    nsSeparator: false,
    skipInterpolation: true,
  });
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return translateSentence(error.message);
  return i18n.t(error instanceof NetworkError ? 'errors.network' : 'errors.unexpected');
}

/** For a failed save to the photo library. */
export function getSaveErrorMessage(error: unknown): string {
  return error instanceof PermissionDeniedError
    ? i18n.t('errors.saveDenied')
    : getErrorMessage(error);
}
