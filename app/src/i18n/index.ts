import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './locales/en/account.json';
import admin from './locales/en/admin.json';
import common from './locales/en/common.json';
import files from './locales/en/files.json';
import inventory from './locales/en/inventory.json';
import product from './locales/en/product.json';
import scanning from './locales/en/scanning.json';
import sds from './locales/en/sds.json';
import session from './locales/en/session.json';

const ENGLISH = { account, admin, common, files, inventory, product, scanning, sds, session };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH;
  }
}

/** The instance behind `useTranslation`. Code outside React calls `i18n.t('area:key')`. */
export const i18n = i18next;

void i18n.use(initReactI18next).init({
  resources: { en: ENGLISH },
  lng: getLocales()[0]?.languageTag,
  supportedLngs: ['en'],
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as plain text, so HTML escaping would be visible.
  interpolation: { escapeValue: false },
});
