import {isRefusal, type ProblemCode} from '@guiche/core/contract/problem';
import type {Call} from '@guiche/kit/http/client';

export interface Finding {
  name: string;
  outcome: 'pass' | 'fail' | 'skip';
  /** What is wrong, or why it was not tried. Never a citizen's data. */
  detail?: string;
}

/** A platform under check. */
export interface Probe {
  call: Call;
  findings: Finding[];
}

class Breach extends Error {}

export function demand(holds: unknown, fault: string): asserts holds {
  if (!holds) throw new Breach(fault);
}

export async function demandRefusal(
  attempt: Promise<unknown>,
  code: ProblemCode,
): Promise<void> {
  try {
    await attempt;
  } catch (error) {
    if (isRefusal(error, code)) return;
    throw new Breach(`expected ${code}, got ${faultOf(error)}`);
  }
  throw new Breach(`expected ${code}, but it was answered`);
}

function faultOf(error: unknown): string {
  if (error instanceof Breach) return error.message;
  if (!isRefusal(error)) throw error;
  const {detail} = error.extras;
  return detail ? `${error.code} (${detail})` : error.code;
}

/** Records one check. Its result is undefined when it failed. */
export async function check<Result>(
  {findings}: Probe,
  name: string,
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    const result = await work();
    findings.push({name, outcome: 'pass'});
    return result;
  } catch (error) {
    findings.push({name, outcome: 'fail', detail: faultOf(error)});
    return undefined;
  }
}

export function skip({findings}: Probe, name: string, detail: string): void {
  findings.push({name, outcome: 'skip', detail});
}
