import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { DESKTOP_WIDTH, NARROW_WIDTH } from './measures';
import { PALETTES, type Palette } from './palettes';

export * from './measures';
export * from './palettes';

const PaletteContext = createContext(PALETTES.light);

export function PaletteProvider({ children }: { children: ReactNode }) {
  return (
    <PaletteContext value={useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light}>{children}</PaletteContext>
  );
}

export const usePalette = () => useContext(PaletteContext);

/** `const useStyles = themed((palette) => ({ … }))`. Each palette's sheet is built once. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(build: (palette: Palette) => Styles) {
  const sheets = new Map<Palette, Styles>();
  return function useThemedStyles(): Styles {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}

export const useIsDesktop = () => useWindowDimensions().width >= DESKTOP_WIDTH;

/** True on a narrow screen or with large text, where a row has no width for decoration. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}

/** A subject keeps one colour everywhere. */
export function useSubjectInk(subject: string): string {
  const { subjects, accent } = usePalette();
  return subjects[[...subject].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % subjects.length] ?? accent;
}
