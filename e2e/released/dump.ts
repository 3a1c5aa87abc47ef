import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {postgresProgram} from '@guiche/kit/testing/cluster';

const run = promisify(execFile);

export async function dump(url: string): Promise<string> {
  const options = ['--no-owner', '--no-privileges', url];
  const {stdout} = await run(postgresProgram('pg_dump'), options, {
    maxBuffer: Infinity,
  });
  // An older psql stops at these two commands.
  return stdout.replace(/^\\(un)?restrict .*\n/gm, '');
}

export async function restore(file: string, url: string): Promise<void> {
  const options = ['-Xq1', '-v', 'ON_ERROR_STOP=1', '-f', file, url];
  await run(postgresProgram('psql'), options);
}

export function emptyTablesIn(sql: string): string[] {
  const copies = sql.matchAll(/^COPY (\S+) .* FROM stdin;\n\\\.$/gm);
  return [...copies].map(([, table = '']) => table);
}
