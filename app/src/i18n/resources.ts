import {en as accountEn} from './locales/account/en';
import {pt as accountPt} from './locales/account/pt';
import {en as charterEn} from './locales/charter/en';
import {pt as charterPt} from './locales/charter/pt';
import {en as citiesEn} from './locales/cities/en';
import {pt as citiesPt} from './locales/cities/pt';
import {en as commonEn} from './locales/common/en';
import {pt as commonPt} from './locales/common/pt';
import {en as debtsEn} from './locales/debts/en';
import {pt as debtsPt} from './locales/debts/pt';
import {en as fieldsEn} from './locales/fields/en';
import {pt as fieldsPt} from './locales/fields/pt';
import {en as homeEn} from './locales/home/en';
import {pt as homePt} from './locales/home/pt';
import {en as notificationsEn} from './locales/notifications/en';
import {pt as notificationsPt} from './locales/notifications/pt';
import {en as pdfEn} from './locales/pdf/en';
import {en as privacyEn} from './locales/privacy/en';
import {pt as pdfPt} from './locales/pdf/pt';
import {pt as privacyPt} from './locales/privacy/pt';
import {en as problemsEn} from './locales/problems/en';
import {pt as problemsPt} from './locales/problems/pt';
import {en as settingsEn} from './locales/settings/en';
import {pt as settingsPt} from './locales/settings/pt';
import {en as slipsEn} from './locales/slips/en';
import {pt as slipsPt} from './locales/slips/pt';
import {en as relationshipsEn} from './locales/relationships/en';
import {pt as relationshipsPt} from './locales/relationships/pt';
import {en as processesEn} from './locales/processes/en';
import {pt as processesPt} from './locales/processes/pt';
import {en as signaturesEn} from './locales/signatures/en';
import {pt as signaturesPt} from './locales/signatures/pt';
import {en as messagesEn} from './locales/messages/en';
import {pt as messagesPt} from './locales/messages/pt';
import {en as invoicesEn} from './locales/invoices/en';
import {pt as invoicesPt} from './locales/invoices/pt';
import {en as certificatesEn} from './locales/certificates/en';
import {pt as certificatesPt} from './locales/certificates/pt';

export const resources = {
  pt: {
    account: accountPt,
    charter: charterPt,
    cities: citiesPt,
    common: commonPt,
    debts: debtsPt,
    fields: fieldsPt,
    home: homePt,
    notifications: notificationsPt,
    pdf: pdfPt,
    privacy: privacyPt,
    problems: problemsPt,
    settings: settingsPt,
    slips: slipsPt,
    relationships: relationshipsPt,
    processes: processesPt,
    signatures: signaturesPt,
    messages: messagesPt,
    invoices: invoicesPt,
    certificates: certificatesPt,
  },
  en: {
    account: accountEn,
    charter: charterEn,
    cities: citiesEn,
    common: commonEn,
    debts: debtsEn,
    fields: fieldsEn,
    home: homeEn,
    notifications: notificationsEn,
    pdf: pdfEn,
    privacy: privacyEn,
    problems: problemsEn,
    settings: settingsEn,
    slips: slipsEn,
    relationships: relationshipsEn,
    processes: processesEn,
    signatures: signaturesEn,
    messages: messagesEn,
    invoices: invoicesEn,
    certificates: certificatesEn,
  },
};
