import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';
import {Platform} from 'react-native';
import type {NamedRoute} from './features';
import type {RootParams} from './types';

/** Gives each screen an address, so that a browser's Back and reload work. */
export function linkingFor(routes: NamedRoute[]): LinkingOptions<RootParams> {
  const screens = Object.fromEntries(
    routes.map(([name, {path, screens}]) => [name, {path, screens}]),
  );
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: {initialRouteName: routes[0]?.[0], screens},
    // The root needs no matching, which compiles every path before a start.
    getStateFromPath: (path, config) =>
      path === '/' ? undefined : getStateFromPath(path, config),
  };
}
