import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { palettes, type Palette } from '@support/domain';
import { layout } from './tokens';

export type Scheme = keyof typeof palettes;

const SchemeContext = createContext<Scheme>('light');

export function ThemeProvider({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].page), [scheme]);
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export const useScheme = (): Scheme => useContext(SchemeContext);
export const useColors = (): Palette => palettes[useScheme()];
export const useIsWide = (): boolean => useWindowDimensions().width >= layout.wide;

/** A hook that gives a style sheet in the current colours. Each scheme's sheet is made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme) => (sheets[scheme] ??= StyleSheet.create(describe(palettes[scheme])));
  return function useStyles(): Styles {
    return sheetFor(useScheme());
  };
}
