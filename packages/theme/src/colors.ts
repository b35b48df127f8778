export const lightColors = {
  background: '#F6F8FA',
  surface: '#FFFFFF',
  surfaceMuted: '#ECF1F4',
  /** The selected segment on a `surfaceMuted` track. */
  surfaceRaised: '#FFFFFF',
  border: '#E2E9ED',
  text: '#0E1B22',
  textSecondary: '#566873',
  primary: '#077A76',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F5F3',
  warning: '#96540A',
  warningContainer: '#FFF1D6',
  travel: '#2B55C7',
  travelContainer: '#E7EDFD',
  error: '#B92323',
  errorContainer: '#FDE7E7',
  sun: '#F5A524',
  /** Apple allows only black and white on its sign-in button. */
  apple: '#000000',
  onApple: '#FFFFFF',
  shadow: 'rgba(14, 27, 34, 0.07)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#061215',
  surface: '#0F1F23',
  surfaceMuted: '#16292E',
  surfaceRaised: '#27424A',
  border: '#1F353A',
  text: '#E9F3F3',
  textSecondary: '#96ABB0',
  primary: '#2CD3CB',
  onPrimary: '#04201F',
  primaryContainer: '#0C3332',
  warning: '#FBC365',
  warningContainer: '#33260E',
  travel: '#9DB8FF',
  travelContainer: '#16244A',
  error: '#FF9C9C',
  errorContainer: '#3B1517',
  sun: '#F5A524',
  apple: '#FFFFFF',
  onApple: '#000000',
  shadow: 'rgba(0, 0, 0, 0.35)',
};

/** The gradient of the Now/Next banner and the other hero cards, in both themes. */
export const heroGradient = { start: '#0B3B3C', end: '#082226' } as const;

/** The colours of content on `heroGradient`. */
export const heroColors: Colors = {
  ...darkColors,
  surfaceMuted: '#24484B',
  primaryContainer: '#12504E',
  text: '#F0FAF9',
  textSecondary: '#9CC6C4',
};
