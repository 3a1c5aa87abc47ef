import * as z from 'zod';
import {day, typedText} from '../contract/fields';
import {CHANNEL_KINDS, CHANNEL_NAMES, channelKindOf} from './channels';
import {daysOf, deadline, settleDeadline} from './deadline';

export const MAX_SERVICES = 5000;
/** A charter travels whole, and a phone keeps it. */
export const MAX_CHARTER_CHARACTERS = 8_000_000;

/** What the app itself can do for the citizen. */
export const SERVICE_ACTIONS = ['second_copy', 'certificate'] as const;

export type ServiceAction = (typeof SERVICE_ACTIONS)[number];

const optionalText = (maxLength: number) =>
  typedText(maxLength)
    .nullish()
    .transform(text => text || null)
    .pipe(z.string().nullable());

const textList = (maxLength: number, maxItems: number) =>
  z
    .array(typedText(maxLength))
    .max(maxItems)
    .nullish()
    .transform(texts => texts?.filter(Boolean) ?? [])
    .pipe(z.array(z.string()));

const channel = z.object({
  kind: z.enum(CHANNEL_KINDS),
  /** Such as the name of an office or of a site. */
  label: optionalText(300),
  /** A link, a street address, a phone number or an e-mail address. */
  value: optionalText(1000),
  hours: optionalText(300),
});

/** Lei 13.460 art. 7 §2 VI, then §3 I to V. */
export const commitments = z.object({
  feedbackChannel: optionalText(2000),
  priority: optionalText(2000),
  waitTime: optionalText(2000),
  communication: optionalText(2000),
  feedbackHandling: optionalText(2000),
  tracking: optionalText(2000),
});

export const COMMITMENTS = commitments.keyof().options;

export const charterService = z.object({
  id: typedText(200)
    .min(1, 'required')
    // These cannot be a segment of the service's public address.
    .refine(id => !/^\.\.?$|[\ud800-\udfff]/.test(id), 'invalid'),
  title: typedText(300).min(1, 'required'),
  description: typedText(20_000),
  requirements: textList(4000, 200),
  steps: textList(4000, 100),
  deadline,
  /** Null when the deadline is unknown, 0 when it is immediate. */
  deadlineDays: z.int().min(0).nullable(),
  /** The names of the channels, separated by commas. */
  channel: z.string(),
  channels: z.array(channel).max(100),
  free: z.boolean().nullable(),
  fee: optionalText(2000),
  department: optionalText(300),
  category: optionalText(100),
  keywords: textList(200, 100),
  updatedOn: day.nullable(),
  action: z.enum(SERVICE_ACTIONS).nullable(),
  ...commitments.shape,
});

export type Channel = z.infer<typeof channel>;
export type Commitments = z.infer<typeof commitments>;
export type CharterService = z.infer<typeof charterService>;

const givenService = charterService.extend({
  description: typedText(20_000).nullish(),
  deadline: deadline.nullish(),
  deadlineDays: z.int().min(0).max(3_000_000).nullish(),
  channel: typedText(1000).nullish(),
  channels: charterService.shape.channels.nullish(),
  free: z.boolean().nullish(),
  updatedOn: day.nullish(),
  action: z.enum(SERVICE_ACTIONS).nullish(),
});

function channelsNamedIn(names: string): Channel[] {
  return (names.match(/[^,;\s][^,;]*/g) ?? []).map(name => {
    const kind = channelKindOf(name);
    const label = kind === 'other' ? name.trim() : null;
    return {kind, label, value: null, hours: null};
  });
}

function complete(
  given: z.output<typeof givenService>,
): z.input<typeof charterService> {
  const settled = settleDeadline(given.deadline, given.deadlineDays);
  const channels = given.channels?.length
    ? given.channels
    : channelsNamedIn(given.channel ?? '');
  const names = new Set(channels.map(({kind}) => CHANNEL_NAMES[kind]));
  return {
    ...given,
    description: given.description ?? '',
    deadline: settled,
    deadlineDays: daysOf(settled),
    channel: given.channel || [...names].join(', '),
    channels,
    free: given.free ?? null,
    updatedOn: given.updatedOn ?? null,
    action: given.action ?? null,
  };
}

/** A service as a city gives it: only `id` and `title` are required. */
export const serviceInput = givenService
  .transform(complete)
  .pipe(charterService);

/** Groups of expressions that mean the same to a citizen. */
export const lexicon = z
  .array(z.array(typedText(100).min(1, 'required')).min(2).max(30))
  .max(2000);

export type Lexicon = z.infer<typeof lexicon>;

export const charterInput = z.object({
  services: z
    .array(serviceInput)
    .max(MAX_SERVICES)
    .refine(
      services => JSON.stringify(services).length <= MAX_CHARTER_CHARACTERS,
      `The limit is ${MAX_CHARTER_CHARACTERS} characters.`,
    )
    .superRefine((services, context) => {
      const seen = new Set<string>();
      services.forEach(({id}, index) => {
        if (seen.has(id)) {
          const path = [index, 'id'];
          context.addIssue({code: 'custom', message: 'repeated', path});
        }
        seen.add(id);
      });
    }),
  /** These hold for every service that does not state its own. */
  commitments: commitments.prefault({}),
  lexicon: lexicon.default([]),
});

export type ServiceInput = z.input<typeof serviceInput>;
export type CharterInput = z.input<typeof charterInput>;
export type Charter = z.output<typeof charterInput>;
