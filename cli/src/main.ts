#!/usr/bin/env node
import {isRefusal} from '@guiche/core/contract/problem';
import {SetupError} from '@guiche/kit/config/setup-error';
import {Command} from 'commander';
import {charterCommand} from './charter/command';
import {connectorCommand} from './connector/command';
import {demoCommand} from './demo/command';
import {accessRecordsCommand} from './erasures/access-records';
import {erasuresCommand} from './erasures/command';
import {platformCommand} from './platform/command';
import {municipalityCommand} from './server/municipality';
import {serveCommand} from './server/serve';

/** What the operator can mend is said plainly; anything else is a bug. */
function explain(error: unknown): unknown {
  if (error instanceof SetupError) return error.message;
  if (!isRefusal(error)) return error;
  const {detail, fields = {}} = error.extras;
  const faults = Object.entries(fields).map(
    ([name, why]) => `  ${name}: ${why}`,
  );
  return [error.message, detail, ...faults].filter(Boolean).join('\n');
}

const program = new Command('guiche').description(
  "A Brazilian city hall in the citizen's phone",
);
for (const command of [
  demoCommand,
  serveCommand,
  municipalityCommand,
  platformCommand,
  connectorCommand,
  charterCommand,
  erasuresCommand,
  accessRecordsCommand,
]) {
  program.addCommand(command());
}

await program.parseAsync().catch((error: unknown) => {
  console.error(explain(error));
  process.exitCode = 1;
});
