import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface ResourceNamespaceMap {
    wear: typeof en;
  }
}

/** It has its own namespace, because the preview compiles and runs both apps together. */
export const wearI18n = createInstance();

void wearI18n.init({
  lng: 'en',
  resources: { en: { wear: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
