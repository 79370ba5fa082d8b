import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  lng: 'en',
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

void i18n.init({ initAsync: false, resources: { en: { translation: en } } });
