import type {Notification} from '@guiche/core/api/sync';
import {i18n} from '@/i18n/i18n';

/** What the system keeps of a notification: a kind and ids, never a person. */
export interface Alert {
  id: string;
  kind: Notification['kind'];
  municipalityId: string;
  /** Absent when it announces several records. */
  recordId?: string;
}

export function alertOf({
  id,
  kind,
  municipalityId,
  recordIds,
}: Pick<Notification, 'id' | 'kind' | 'municipalityId' | 'recordIds'>): Alert {
  const alert = {id, kind, municipalityId};
  return recordIds.length === 1 ? {...alert, recordId: recordIds[0]} : alert;
}

export function wordsOf({kind}: Alert): {
  channel: string;
  title: string;
  body: string;
} {
  const t = i18n.getFixedT(null, 'notifications');
  return {
    channel: t(`${kind}.channel`),
    title: t(`${kind}.title`),
    body: t(`${kind}.body`),
  };
}
