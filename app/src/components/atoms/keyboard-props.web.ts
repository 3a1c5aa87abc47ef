import type {KeyboardEvent} from 'react';
import type {Role} from 'react-native';

/** react-native-web gives Space only to buttons, and Enter to all but links. */
export function keyboardProps(role: Role, press: () => void): object {
  if (role === 'button') return {};
  const key = role === 'link' ? 'Enter' : ' ';
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== key || event.repeat) return;
      event.preventDefault();
      press();
    },
  };
}
