import { i18n } from '@/i18n/i18n';

/** Wraps every translated text in ⟦ and ⟧, so that hard-coded text stands out. */
export function enablePseudoLocale() {
  i18n.use({ type: 'postProcessor', name: 'pseudo', process: (text: string) => `⟦${text}⟧` });
  i18n.options.postProcess = 'pseudo';
}
