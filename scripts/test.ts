import {run} from './run';

const SOURCES = 'core kit server platform cli app e2e bench scripts'.split(' ');

run('prettier --check --log-level warn .');
run('eslint --max-warnings 0 .');
for (const folder of SOURCES) run(`tsc -p ${folder}`);
run(
  'expo export -p android -p ios --source-maps --output-dir dist/native',
  'app',
);
run('jest', 'app');
run('vitest run');
