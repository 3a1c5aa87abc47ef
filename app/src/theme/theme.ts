import {createContext, use} from 'react';
import {StyleSheet} from 'react-native';
import {type Colors, darkColors, lightColors} from './palette';

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = {dark: false, colors: lightColors};
export const darkTheme: Theme = {dark: true, colors: darkColors};

export const ThemeContext = createContext(lightTheme);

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
