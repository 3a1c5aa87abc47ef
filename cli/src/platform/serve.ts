import {CONNECTOR_PREFIX} from '@guiche/core/connector/routes';
import {systemClock} from '@guiche/core/dates/clock';
import {readEnvironment} from '@guiche/kit/config/environment';
import {createLogger} from '@guiche/kit/log/logger';
import {startPlatform} from '@guiche/platform/start';
import {Command} from 'commander';
import {listenEnvironment, listenSettingsOf} from '../server/environment';
import {closeOnSignal} from '../server/shutdown';
import {platformEnvironment, renameSetting} from './open';

const DEFAULT_PORT = 8090;

async function serve(): Promise<void> {
  const environment = readEnvironment(
    platformEnvironment.extend(listenEnvironment.shape),
  );
  const {PLATFORM_DATABASE_URL: url, CA_FILE: privateCa} = environment;
  const log = createLogger(environment.LOG_LEVEL);
  const platform = await startPlatform({
    listen: listenSettingsOf(environment, DEFAULT_PORT),
    database: {engine: 'postgres', url, privateCa},
    privateCa,
    clock: systemClock,
    log,
  }).catch(renameSetting);
  log.info({url: platform.origin + CONNECTOR_PREFIX}, 'platform ready');
  await closeOnSignal(platform.close);
}

export function serveCommand(): Command {
  return new Command('serve')
    .description(`serve every city set up here, on PORT (${DEFAULT_PORT})`)
    .action(serve);
}
