import {routesDuring} from '@/navigation/features';

const PHASES = ['signedOut', 'binding', 'bound', 'deleted'] as const;

function addressesOfScreens(): [name: string, path: string][] {
  const routes = new Map(PHASES.flatMap(routesDuring));
  return [...routes].flatMap(([name, {path, screens = {[name]: ''}}]) =>
    Object.entries(screens).map(([screen, rest]): [string, string] => [
      screen,
      [path, rest].filter(Boolean).join('/'),
    ]),
  );
}

/** The screens of the app's navigators that none of these addresses opens. */
export function screensMissing(urls: string[]): string[] {
  const paths = urls.map(url => new URL(url).pathname);
  return addressesOfScreens()
    .filter(([, path]) => {
      const pattern = new RegExp(`^/${path.replace(/:\w+/g, '[^/]+')}$`);
      return !paths.some(visited => pattern.test(visited));
    })
    .map(([name]) => name);
}
