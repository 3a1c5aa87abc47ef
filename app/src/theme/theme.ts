import {createContext, use} from 'react';
import {StyleSheet} from 'react-native';
import {type Colors, darkColors, lightColors} from './palette';
import {space} from './tokens';

export interface Theme {
  dark: boolean;
  colors: Colors;
  /** Large text on a narrow screen: decoration gives its room to the words. */
  cramped: boolean;
  /** Between the screen's edge and a card. */
  gutter: number;
  /** Between a card's edge and its text. */
  inset: number;
}

const themes: Record<string, Theme> = {};

/** The same object for the same choice, since styles are cached by it. */
export function themeFor(dark: boolean, cramped: boolean): Theme {
  return (themes[`${dark} ${cramped}`] ??= {
    dark,
    cramped,
    colors: dark ? darkColors : lightColors,
    gutter: cramped ? space.sm : space.lg,
    inset: cramped ? space.md : space.lg,
  });
}

export const ThemeContext = createContext(themeFor(false, false));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the styles once per theme, however many components use them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
