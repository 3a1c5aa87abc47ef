import type {Theme} from './theme';
import {size} from './tokens';

const sheet = document.head.appendChild(document.createElement('style'));

/** What React Native's styles cannot say: keyboard focus and the language. */
export function stylePage({colors, dark}: Theme, language: string): void {
  document.documentElement.lang = language === 'pt' ? 'pt-BR' : language;
  sheet.textContent = `
    html { color-scheme: ${dark ? 'dark' : 'light'}; }
    body { background: ${colors.desk}; -webkit-font-smoothing: antialiased; }
    * { scrollbar-width: thin; }
    :focus-visible {
      outline: ${size.indicator}px solid ${colors.focus};
      outline-offset: -${size.ring}px;
    }
    input:focus-visible, textarea:focus-visible { outline: none; }
  `;
}
