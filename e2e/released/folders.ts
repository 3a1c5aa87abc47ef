import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {packagePath} from '@guiche/kit/paths';

const FIXTURES = packagePath('e2e/released/fixtures');

export const SIDES = ['server', 'platform'] as const;
export type Side = (typeof SIDES)[number];

export function listReleases(): string[] {
  return readdirSync(FIXTURES).filter(name => /^\d/.test(name));
}

export function fixturePath(release: string, file = ''): string {
  return join(FIXTURES, release, file);
}

export function migrationsOf(side: Side): string {
  return packagePath(`${side}/migrations`);
}
