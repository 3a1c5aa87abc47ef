import * as z from 'zod';
import {day} from '../contract/fields';
import {clockIn} from '../dates/day';

export const CITY_SERVICES = [
  'debts',
  'slips',
  'invoices',
  'processes',
  'signatures',
  'messages',
  'certificates',
  'charter',
] as const;

export type CityService = (typeof CITY_SERVICES)[number];

export const CERTIFICATE_TYPES = ['clearance', 'registration'] as const;

export type CertificateType = (typeof CERTIFICATE_TYPES)[number];

function isTimeZone(timeZone: string): boolean {
  try {
    clockIn(timeZone, new Date());
    return true;
  } catch {
    return false;
  }
}

export const cityContacts = z.object({
  phone: z.string().nullable(),
  email: z.string().nullable(),
  site: z.string().nullable(),
  address: z.string().nullable(),
  hours: z.string().nullable(),
});

/** What a municipality says of itself. */
export const cityProfile = z.object({
  timeZone: z.string().refine(isTimeZone, 'invalid'),
  services: z.array(z.enum(CITY_SERVICES)),
  certificateTypes: z.array(z.enum(CERTIFICATE_TYPES)),
  contacts: cityContacts,
  /** The date of the city's data; null when it is live. */
  dataAsOf: day.nullable(),
  /** How long this city takes to confirm a payment. */
  confirmation: z.object({
    pixMinutes: z.int().min(0),
    barcodeBusinessDays: z.int().min(0),
  }),
});

export type CityContacts = z.infer<typeof cityContacts>;
export type CityProfile = z.infer<typeof cityProfile>;
