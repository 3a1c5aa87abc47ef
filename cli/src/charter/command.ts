import {readCharter} from '@guiche/platform/charter/store';
import {Command} from 'commander';
import {cityOption, withCity} from '../platform/open';
import {gapReport} from './report';

export function charterCommand(): Command {
  const charter = new Command('charter').description(
    "check a city's service charter",
  );
  charter
    .command('gaps')
    .description(
      'list what the law still wants from each service; exits 1 if anything',
    )
    .addOption(cityOption())
    .action(async (options: {city?: string}) => {
      await withCity(options.city, async ({db}, city) => {
        const {complete, lines} = gapReport(
          await readCharter(db, city.ibgeCode),
        );
        console.log(lines.join('\n'));
        if (!complete) process.exitCode = 1;
      });
    });
  return charter;
}
