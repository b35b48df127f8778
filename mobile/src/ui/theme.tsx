import { darkColors, heroColors, lightColors, type ColorName, type Colors } from '@cuelight/theme';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const PALETTES = { light: lightColors, dark: darkColors, hero: heroColors };
type PaletteName = keyof typeof PALETTES;

const PaletteContext = createContext<PaletteName>('light');

export function ThemeProvider({
  palette,
  children,
}: {
  palette: PaletteName;
  children: ReactNode;
}): ReactElement {
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function useColors(): Colors {
  return PALETTES[useContext(PaletteContext)];
}

export function useIsDark(): boolean {
  return useContext(PaletteContext) !== 'light';
}

/** Returns a hook for styles that depend on the colours. Each palette's styles are built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByPalette: Partial<Record<PaletteName, Styles>> = {};
  return function useStyles() {
    const palette = useContext(PaletteContext);
    return (stylesByPalette[palette] ??= StyleSheet.create(buildStyles(PALETTES[palette])));
  };
}

/** A foreground and its container, which together pass WCAG AA. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  travel: { foreground: 'travel', background: 'travelContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
