import {typedText} from '@guiche/core/contract/fields';
import {
  bankField,
  issuerCodeField,
  pixKeyField,
} from '@guiche/core/payments/trust';
import {
  CERTIFICATE_TYPES,
  CITY_SERVICES,
  cityProfile,
} from '@guiche/core/records/city';
import * as z from 'zod';

const contact = typedText(300).nullable().default(null);
const count = z.int().min(0).max(10_000);

export const citySettings = z.object({
  name: typedText(100).regex(/[A-Za-z]/, 'needs a letter'),
  timeZone: cityProfile.shape.timeZone,
  pixKey: pixKeyField,
  /** Assigned by FEBRABAN; it is not the IBGE code. */
  issuerCode: issuerCodeField,
  /** Composes 47-digit lines, which no bank pays, as none registered them. */
  demoBankCode: bankField.optional(),
  /** The origin of the Guichê server, which is told when there are changes. */
  serverUrl: z.string().optional(),
  services: z.array(z.enum(CITY_SERVICES)).default([...CITY_SERVICES]),
  certificateTypes: cityProfile.shape.certificateTypes.default([
    ...CERTIFICATE_TYPES,
  ]),
  contacts: z
    .object({
      phone: contact,
      email: contact,
      site: contact,
      address: contact,
      hours: contact,
    })
    .prefault({}),
  confirmation: z
    .object({
      pixMinutes: count.default(5),
      barcodeBusinessDays: count.default(3),
    })
    .prefault({}),
  /** The city's word that every debt is here, without which none is cleared. */
  registerComplete: z.boolean().default(false),
  /** How old a full import may be to back a certificate; null for live data. */
  registerMaxAgeDays: count.nullable().default(7),
  certificateValidityDays: count.min(1).default(30),
});

export type CitySettings = z.output<typeof citySettings>;
export type CitySettingsInput = z.input<typeof citySettings>;
