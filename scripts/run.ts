import {spawnSync} from 'node:child_process';

/** Runs one step in full view, and ends the script if it fails. */
export function run(command: string, cwd = '.'): void {
  console.log(`\n$ ${command}`);
  const {status} = spawnSync(command, {
    cwd,
    shell: true,
    stdio: 'inherit',
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  });
  if (status !== 0) process.exit(status ?? 1);
}
