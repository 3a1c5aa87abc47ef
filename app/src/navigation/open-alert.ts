import type {Alert} from '@/services/notifications/alert';
import {navigationRef} from './ref';

function navigateTo({kind, municipalityId, recordId}: Alert): void {
  const {navigate} = navigationRef;
  if (kind === 'signature_request') {
    if (recordId) navigate('Signature', {signatureId: recordId});
    else navigate('Signatures');
  } else if (kind === 'new_message') {
    if (recordId) navigate('Message', {messageId: recordId});
    else navigate('Main', {screen: 'Inbox'}, {pop: true});
  } else if (recordId) {
    navigate('Debt', {debtId: recordId});
  } else {
    navigate('Main', {screen: 'Debts', params: {municipalityId}}, {pop: true});
  }
}

/** Opens the item, or its list for several. The tap may have started the app. */
export function openAlert(alert: Alert): void {
  if (navigationRef.isReady()) return navigateTo(alert);
  const stop = navigationRef.addListener('ready', () => {
    stop();
    navigateTo(alert);
  });
}
