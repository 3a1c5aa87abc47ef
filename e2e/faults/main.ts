import {randomInt} from 'node:crypto';
import {totalOf, type Tally} from './ledger';
import {runFaults} from './run';

const ROUNDS = 10;

function print(title: string, tally: Tally): void {
  console.log(`\n${title}: ${totalOf(tally)}`);
  for (const kind of Object.keys(tally).sort()) {
    console.log(`${String(tally[kind]).padStart(7)}  ${kind}`);
  }
}

const given = process.argv[2] ?? String(randomInt(1_000_000));
if (!/^\d{1,15}$/.test(given)) {
  console.error(
    'Usage: npm run faults [-- SEED], where SEED is a whole number.',
  );
  process.exit(1);
}
console.log(`Seed ${given}. This takes about six minutes.`);
const report = await runFaults({
  seed: Number(given),
  rounds: ROUNDS,
  skipWaits: false,
  settleMs: 360_000,
});
print('Faults that struck work under way', report.faults);
print('Acts acknowledged', report.acts);
print('Attempts that failed and were repeated', report.retries);
console.log(`\nAnswers and events inspected: ${report.answersInspected}`);
console.log(`Violations: ${report.violations.length}`);
for (const violation of report.violations) console.log(violation);
if (report.logFolder) {
  console.log(`The processes' logs are in ${report.logFolder}`);
  process.exitCode = 1;
}
