import type {Day} from '@guiche/core/dates/day';
import {SetupError} from '@guiche/kit/config/setup-error';
import {sql} from 'drizzle-orm';
import {lockRegister, writeCity, type CityWrite} from '../cities/write';
import type {PlatformContext} from '../context';
import {applyStaged, type Applied} from './apply/apply';
import {isUnusual} from './apply/withdraw';
import type {Reading} from './intake';
import {ImportRefused, Problems} from './problems';
import {readFiles} from './read-file';
import {readMapping} from './sheets/mapping';
import {REGISTER_KINDS, staged} from './staging/layout';
import {dropRepeats} from './staging/repeats';
import {inSession, type Session} from './staging/session';
import {openShortcut} from './staging/shortcut';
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

type Start = Omit<CityWrite, 'tx'>;

class DryRun extends Error {
  constructor(readonly report: ImportReport) {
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

async function stageFiles(
  session: Session,
  {city, now, version}: Start,
  request: Required<Pick<ImportRequest, 'onProgress'>> & ImportRequest,
): Promise<Reading & {intake: Stage}> {
  const {ibgeCode, asOf, files, dateOrder, mappingFile, onProgress} = request;
  const {db} = session;
  const {timeZone} = city.settings;
  const shortcut = await openShortcut(session, {ibgeCode, asOf, version});
  const intake = new Stage(session, shortcut, {timeZone, now});
  const problems = new Problems();
  const mapping = mappingFile ? await readMapping(mappingFile) : new Map();
  const reading = {intake, problems, notes: [], mapping, timeZone, dateOrder};
  try {
    await readFiles(files, request.encoding ?? 'utf-8', reading, onProgress);
    onProgress('checking');
    await intake.finish().catch(error => problems.absorb(error));
  } finally {
    // The rollback must be the connection's last word.
    await intake.copied().catch(() => {});
  }
  problems.refuseIfAny();
  for (const kind of REGISTER_KINDS.filter(kind => intake.has(kind))) {
    await db.execute(sql`analyze ${staged(kind)}`);
    await dropRepeats(db, kind, intake, problems);
  }
  problems.refuseIfAny();
  return reading;
}

/** Imports all of the files or, on any problem, nothing. */
export async function importFiles(
  context: PlatformContext,
  {onProgress = (): void => {}, ...request}: ImportRequest,
): Promise<ImportReport> {
  const {ibgeCode, asOf, full} = request;
  onProgress('waiting for its turn');
  // An empty write, whose version is then this import's alone.
  const start: Start = await writeCity(context, ibgeCode, async write => write);
  // Every later import would count as older, and be ignored.
  if (asOf > start.today) {
    throw new SetupError(`--date ${asOf} is in the future for this city.`);
  }
  const report = await inSession(context, ibgeCode, async session => {
    const reading = await stageFiles(session, start, {...request, onProgress});
    const {intake: stage, problems, notes} = reading;
    const write = await lockRegister(session.db, ibgeCode, context.clock());
    const applying = {write, stage, problems, notes, asOf, full};
    const applied = await applyStaged(applying, onProgress);
    const warnings = unconfirmed(applied, request.confirmWithdrawal);
    notes.push(...warnings);
    if (request.dryRun) throw new DryRun({...applied, notes});
    if (warnings.length > 0) throw new ImportRefused(warnings);
    return {...applied, notes};
  }).catch((error: unknown) => {
    if (error instanceof DryRun) return error.report;
    throw error;
  });
  context.onChange?.();
  return report;
}
