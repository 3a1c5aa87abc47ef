import type {CharterService} from './schema';

export interface LegalItem {
  /** Of Lei 13.460/2017, art. 7. */
  clause: string;
  field: keyof CharterService;
  wants: string;
}

const item = (
  clause: string,
  field: keyof CharterService,
  wants: string,
): LegalItem => ({clause, field, wants});

export const LEGAL_ITEMS = [
  item('§2 I', 'description', 'what is offered'),
  item('§2 II', 'requirements', 'requirements and documents'),
  item('§2 III', 'steps', 'the main steps'),
  item('§2 IV', 'deadline', 'the longest time to deliver'),
  item('§2 V', 'channels', 'how it is delivered'),
  item('§2 VI', 'feedbackChannel', 'where to complain or comment'),
  item('§3 I', 'priority', 'who has priority'),
  item('§3 II', 'waitTime', 'the wait to be attended'),
  item('§3 III', 'communication', 'how the city keeps in touch'),
  item('§3 IV', 'feedbackHandling', 'how feedback is answered'),
  item('§3 V', 'tracking', 'how to follow a request'),
];

function states(service: CharterService, field: keyof CharterService): boolean {
  // The law asks for the longest time, which an average does not give.
  if (field === 'deadline')
    return !['unknown', 'average'].includes(service.deadline.kind);
  const value = service[field];
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}

/** What the law still wants from an entry. Apply the city's defaults first. */
export function gapsOf(service: CharterService): LegalItem[] {
  return LEGAL_ITEMS.filter(({field}) => !states(service, field));
}
