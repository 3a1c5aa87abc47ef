import {existsSync, readFileSync} from 'node:fs';
import {packagePath} from '../paths';

/** Outside test data, kept beside the checkout. Says so when it is absent. */
export function sharedData<Content>(name: string): Content | undefined {
  const path = packagePath(`../shared/data/${name}`);
  if (existsSync(path)) return JSON.parse(readFileSync(path, 'utf8'));
  console.warn(`Skipped: what needs ../shared/data/${name}, which is absent.`);
  return undefined;
}
