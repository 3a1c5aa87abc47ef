import type {City} from '@guiche/platform/cities/tables';
import type {PlatformContext} from '@guiche/platform/context';
import {Command} from 'commander';
import {cityOption, withCity} from './open';

interface CityCall<Options> {
  context: PlatformContext;
  city: City;
  args: string[];
  options: Options;
}

/** A command that acts on the city named by `--city`. */
export function cityCommand<Options>(
  name: string,
  description: string,
  act: (call: CityCall<Options>) => Promise<void>,
): Command {
  const command = new Command(name)
    .description(description)
    .addOption(cityOption());
  return command.action(() => {
    const options = command.opts() as Options & {city?: string};
    return withCity(options.city, (context, city) =>
      act({context, city, args: command.args, options}),
    );
  });
}
