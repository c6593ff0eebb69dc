import { createInstance } from 'i18next';

import { englishResources } from './english-resources';

export const i18n = createInstance();

void i18n.init({
  resources: { en: englishResources },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
