import type {Role} from 'react-native';

/** A phone activates every role by itself. */
export function keyboardProps(_role: Role, _press: () => void): object {
  return {};
}
