import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import backup from './en/backup.json';
import billing from './en/billing.json';
import box from './en/box.json';
import common from './en/common.json';
import damage from './en/damage.json';
import deletion from './en/deletion.json';
import documents from './en/documents.json';
import doses from './en/doses.json';
import duplicates from './en/duplicates.json';
import errorLog from './en/errorLog.json';
import home from './en/home.json';
import importing from './en/importing.json';
import lock from './en/lock.json';
import medicationDetail from './en/medicationDetail.json';
import medicationList from './en/medicationList.json';
import pauses from './en/pauses.json';
import pharmacyRun from './en/pharmacyRun.json';
import pickup from './en/pickup.json';
import profiles from './en/profiles.json';
import recovery from './en/recovery.json';
import reminders from './en/reminders.json';
import review from './en/review.json';
import scripts from './en/scripts.json';
import settings from './en/settings.json';
import shortage from './en/shortage.json';
import showCode from './en/showCode.json';
import stock from './en/stock.json';
import strength from './en/strength.json';
import sync from './en/sync.json';
import systemWidgets from './en/systemWidgets.json';
import transfer from './en/transfer.json';
import trip from './en/trip.json';
import visit from './en/visit.json';

const en = {
  backup,
  billing,
  box,
  common,
  damage,
  deletion,
  documents,
  doses,
  duplicates,
  errorLog,
  home,
  importing,
  lock,
  medicationDetail,
  medicationList,
  pauses,
  pharmacyRun,
  pickup,
  profiles,
  recovery,
  reminders,
  review,
  scripts,
  settings,
  shortage,
  showCode,
  stock,
  strength,
  sync,
  systemWidgets,
  transfer,
  trip,
  visit,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders these strings as text. The one HTML output escapes its own values.
  interpolation: { escapeValue: false },
});
