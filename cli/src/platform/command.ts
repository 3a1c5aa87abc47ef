import {Command} from 'commander';
import {exportCommand, importCommand} from '../import/command';
import {cityCommands} from './cities';
import {codeCommands} from './codes';
import {deskCommands} from './desk';
import {serveCommand} from './serve';
import {setupCommand} from './setup';

export function platformCommand(): Command {
  const platform = new Command('platform').description(
    'run the reference platform, on PLATFORM_DATABASE_URL',
  );
  for (const command of [
    setupCommand(),
    serveCommand(),
    ...cityCommands(),
    importCommand(),
    exportCommand(),
    ...codeCommands(),
    ...deskCommands(),
  ]) {
    platform.addCommand(command);
  }
  return platform;
}
