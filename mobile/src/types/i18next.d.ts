import 'i18next';

import type { englishResources } from '@/i18n/english-resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}
