import {dayIn, type Day} from '@guiche/core/dates/day';
import {SetupError} from '@guiche/kit/config/setup-error';
import {sql} from 'drizzle-orm';
import {getCity} from '../cities/store';
import {writeCity} from '../cities/write';
import type {PlatformContext} from '../context';
import {applyStaged, type Applied} from './apply/apply';
import {isUnusual} from './apply/withdraw';
import type {Reading} from './intake';
import {ImportRefused, Problems} from './problems';
import {readFiles} from './read-file';
import {readMapping} from './sheets/mapping';
import {REGISTER_KINDS, staged} from './staging/layout';
import {dropRepeats} from './staging/repeats';
import {openSession, type Session} from './staging/session';
import {Stage} from './staging/stage';
import type {DateOrder} from './values/calendar';

export interface ImportRequest {
  ibgeCode: string;
  files: string[];
  /** The day that the data describes. */
  asOf: Day;
  /** For each kind that the files give, they give all there is. */
  full: boolean;
  encoding?: string;
  mappingFile?: string;
  dateOrder?: DateOrder;
  dryRun?: boolean;
  /** How many unusual withdrawals the operator accepts. */
  confirmWithdrawal?: number;
  onProgress?(step: string): void;
}

export interface ImportReport extends Applied {
  notes: string[];
}

class DryRun extends Error {
  constructor(readonly applied: Applied) {
    super('Rolls the transaction back');
  }
}

function unconfirmed({kinds}: Applied, confirmed = 0): string[] {
  const unusual = Object.entries(kinds).filter(([, kind]) => isUnusual(kind));
  const total = unusual.reduce((sum, [, kind]) => sum + kind.withdrawn, 0);
  if (total <= confirmed) return [];
  return [
    ...unusual.map(
      ([name, {withdrawn, live}]) =>
        `This would withdraw ${withdrawn} of the ${live} ${name} in force.`,
    ),
    `If the files are complete, add --confirm-withdrawal ${total}. If not, use --partial.`,
  ];
}

async function prepare(
  {db}: Session,
  stage: Stage,
  problems: Problems,
): Promise<void> {
  await stage.finish().catch(error => problems.absorb(error));
  problems.refuseIfAny();
  for (const kind of REGISTER_KINDS.filter(kind => stage.has(kind))) {
    await db.execute(sql`analyze ${staged(kind)}`);
    await dropRepeats(db, kind, stage, problems);
  }
  problems.refuseIfAny();
}

async function importOn(
  session: Session,
  context: PlatformContext,
  request: ImportRequest,
): Promise<ImportReport> {
  const {ibgeCode, asOf, full, dateOrder, mappingFile} = request;
  const {onProgress = (): void => {}} = request;
  const {timeZone} = (await getCity(session.db, ibgeCode)).settings;
  const now = context.clock();
  // Every later import would count as older, and be ignored.
  if (asOf > dayIn(timeZone, now)) {
    throw new SetupError(`--date ${asOf} is in the future for this city.`);
  }
  const stage = new Stage(session, {timeZone, now});
  const problems = new Problems();
  const notes: string[] = [];
  const mapping = mappingFile ? await readMapping(mappingFile) : new Map();
  const reading: Reading = {
    intake: stage,
    problems,
    notes,
    mapping,
    timeZone,
    dateOrder,
  };
  await readFiles(
    request.files,
    request.encoding ?? 'utf-8',
    reading,
    onProgress,
  );
  onProgress('checking');
  await prepare(session, stage, problems);

  const onSession = {...context, db: session.db};
  const applied = await writeCity(onSession, ibgeCode, async write => {
    const applying = {write, stage, problems, notes, asOf, full};
    const result = await applyStaged(applying, onProgress);
    const warnings = unconfirmed(result, request.confirmWithdrawal);
    notes.push(...warnings);
    if (request.dryRun) throw new DryRun(result);
    if (warnings.length > 0) throw new ImportRefused(warnings);
    return result;
  }).catch((error: unknown) => {
    if (error instanceof DryRun) return error.applied;
    throw error;
  });
  return {...applied, notes};
}

/** Imports all of the files or, on any problem, nothing. */
export async function importFiles(
  context: PlatformContext,
  request: ImportRequest,
): Promise<ImportReport> {
  const session = await openSession(context);
  try {
    return await importOn(session, context, request);
  } finally {
    await session.close();
  }
}
