import type {Theme} from './theme';
import {size, space} from './tokens';
import {fontFamily} from './typography';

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
      outline-offset: -${size.indicator}px;
      box-shadow: inset 0 0 0 ${size.indicator + size.ring}px ${colors.card};
    }
    :is(input, textarea, h1):focus-visible { outline: none; box-shadow: none; }
    [data-skip] {
      position: absolute; right: 0; bottom: 0; z-index: 1;
      padding: ${space.lg}px; border-radius: inherit; text-decoration: none;
      font: 0.875rem ${fontFamily.semibold};
      color: ${colors.onPrimary}; background: ${colors.primary};
    }
    [data-skip]:not(:focus) { opacity: 0; pointer-events: none; }
  `;
}
