import { getErrorMessage } from '@/i18n/error-messages';

import { Banner } from './Banner';

/** Shows why a form's request failed. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }) {
  if (!error) return null;
  return <Banner tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} />;
}
