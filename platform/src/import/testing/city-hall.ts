import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {packagePath} from '@guiche/kit/paths';
import {afterAll, beforeAll, beforeEach} from 'vitest';
import {saveCity} from '../../cities/store';
import type {PlatformContext} from '../../context';
import {startTestPlatform, type TestPlatform} from '../../testing/platform';
import {importFiles, type ImportReport, type ImportRequest} from '../import';
import {ImportRefused} from '../problems';

export const sample = (name: string): string => packagePath(`samples/${name}`);

export const REGISTER_SAMPLES = [
  ...['contribuintes', 'representantes', 'inscricoes'],
  ...['debitos', 'cota-unica', 'servicos'],
].map(name => sample(`cadastro/${name}.csv`));

type Options = Partial<ImportRequest>;
type StoredRow = Record<string, unknown>;

/** One database for a test file, and a new city in it for each test. */
export class CityHall {
  platform!: TestPlatform;
  context!: PlatformContext;
  ibgeCode = '';
  private lastCode = 9_000_000;
  folder = '';

  constructor() {
    beforeAll(async () => {
      this.folder = await mkdtemp(join(tmpdir(), 'guiche-import-'));
      this.platform = await startTestPlatform();
      this.context = this.platform.context;
    });
    beforeEach(() => this.nextCity());
    afterAll(async () => {
      await this.platform.close();
      await rm(this.folder, {recursive: true});
    });
  }

  async nextCity(): Promise<void> {
    this.ibgeCode = String(++this.lastCode);
    await saveCity(this.context, this.ibgeCode, {
      name: 'Município Fictício',
      timeZone: 'America/Rio_Branco',
      pixKey: 'pix@example.com',
      issuerCode: '0000',
    });
  }

  async file(name: string, content: string | Uint8Array): Promise<string> {
    await writeFile(join(this.folder, name), content);
    return join(this.folder, name);
  }

  load(files: string | string[], options?: Options): Promise<ImportReport> {
    return importFiles(this.context, {
      ibgeCode: this.ibgeCode,
      files: [files].flat(),
      asOf: '2027-01-10',
      full: false,
      ...options,
    });
  }

  async loadCsv(lines: string[], options?: Options): Promise<ImportReport> {
    return this.load(await this.file('f.csv', lines.join('\n')), options);
  }

  /** The problems of an import that must be refused. */
  async problemsOf(importing: Promise<unknown>): Promise<string[]> {
    const outcome = await importing.catch((error: unknown) => error);
    if (!(outcome instanceof ImportRefused)) {
      throw new Error('The import was not refused', {cause: outcome});
    }
    return outcome.problems.map(text => text.replaceAll(`${this.folder}/`, ''));
  }

  async rows(table: string): Promise<StoredRow[]> {
    const found = await this.context.database.query<{row: StoredRow}>(
      `select to_jsonb(stored) - 'ibge_code' as row from ${table} stored
        where ibge_code = $1
        order by to_jsonb(stored) - 'person_id' - 'version'`,
      [this.ibgeCode],
    );
    return found.map(({row}) => row);
  }

  async debt(id: string): Promise<StoredRow | undefined> {
    return (await this.rows('debts')).find(debt => debt.id === id);
  }

  /** What the city holds, without what differs between two equal cities. */
  async register(): Promise<Record<string, StoredRow[]>> {
    const tables =
      'people representations relationships ownerships debts offers charters';
    const held: Record<string, StoredRow[]> = {};
    for (const table of tables.split(' ')) {
      const rows = await this.rows(table);
      held[table] = rows.map(({version, person_id, ...rest}) => rest);
    }
    return held;
  }
}
