import {exec, spawn} from 'node:child_process';
import {once} from 'node:events';
import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import {promisify} from 'node:util';
import {packagePath} from '@guiche/kit/paths';

const shell = promisify(exec);

/** The packed build, installed in an empty folder outside the checkout. */
export async function installPackage() {
  const cwd = await mkdtemp(join(tmpdir(), 'guiche-package-'));
  const home = join(cwd, 'node_modules/guiche');
  // npm's own variables would point the install back at the checkout.
  const outside = {...process.env, npm_config_local_prefix: undefined};
  const npm = (args, folder) =>
    shell(`npm ${args}`, {cwd: folder, env: outside});
  await writeFile(join(cwd, 'package.json'), '{}');
  await npm(
    `pack --ignore-scripts -s --pack-destination "${cwd}"`,
    packagePath('.'),
  );
  await npm('install --prefer-offline --no-audit ./guiche-*.tgz', cwd);
  await cp(join(home, 'samples'), join(cwd, 'samples'), {recursive: true});

  const PATH = join(cwd, 'node_modules/.bin') + delimiter + process.env.PATH;
  const stops = [];
  return {
    manual: await readFile(join(home, 'docs/operating.md'), 'utf8'),

    /** Only the given settings reach the command. */
    run: (command, settings = {}) =>
      shell(command, {cwd, env: {PATH, ...settings}}).then(
        ({stdout, stderr}) => ({code: 0, stdout, stderr}),
        ({code, stdout, stderr}) => ({code, stdout, stderr}),
      ),

    /** Resolves once `ready` is printed, with a stop that gives the exit code. */
    async start(command, settings, ready) {
      const child = spawn('sh', ['-c', `exec ${command}`], {
        cwd,
        env: {PATH, ...settings},
      });
      const closed = once(child, 'close');
      const stop = async (signal = 'SIGTERM') => {
        child.kill(signal);
        return (await closed)[0];
      };
      stops.push(stop);
      let output = '';
      await new Promise((resolve, reject) => {
        for (const stream of [child.stdout, child.stderr]) {
          stream.on('data', chunk => {
            output += chunk;
            if (output.includes(ready)) resolve();
          });
        }
        closed.then(() => reject(new Error(`${command} ended:\n${output}`)));
      });
      return stop;
    },

    async remove() {
      await Promise.all(stops.map(stop => stop('SIGKILL')));
      await rm(cwd, {recursive: true, force: true});
    },
  };
}
