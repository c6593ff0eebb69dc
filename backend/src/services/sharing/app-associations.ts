import type { Settings } from '../../settings/settings';
import { NotFoundError } from '../errors';

export function getAppleAssociation({ APPLE_TEAM_ID, EVERYROLL_APP_ID }: Settings) {
  if (!APPLE_TEAM_ID) throw new NotFoundError('No iOS app is associated with this server.');
  const appIDs = [`${APPLE_TEAM_ID}.${EVERYROLL_APP_ID}`];
  return { applinks: { details: [{ appIDs, components: [{ '/': '/j/*' }] }] } };
}

export function getAndroidAssociation(settings: Settings) {
  if (!settings.ANDROID_CERTIFICATE_FINGERPRINTS) {
    throw new NotFoundError('No Android app is associated with this server.');
  }
  const target = {
    namespace: 'android_app',
    package_name: settings.EVERYROLL_APP_ID,
    sha256_cert_fingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
