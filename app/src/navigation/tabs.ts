import type {ComponentType} from 'react';
import type {IconName} from '@/theme/icons';

export interface TabDeclaration<Props = object> {
  path: string;
  icon: IconName;
  load: () => ComponentType<Props>;
}

export function pathsOf(
  tabs: Record<string, {path: string}>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(tabs).map(([name, {path}]) => [name, path]),
  );
}
