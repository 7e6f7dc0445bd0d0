const darkColors = {
  background: '#050505',
  card: '#121212',
  raised: '#222222',
  border: '#2A2A2A',
  text: '#F5F5F5',
  muted: '#9C9C9C',
  accent: '#FF7A33',
  onAccent: '#111111',
  accentText: '#FF8A4C',
  accentTint: '#2A160B',
  accentBorder: '#6B3416',
  positive: '#34D399',
  positiveTint: '#0B2219',
  negative: '#F87171',
  negativeTint: '#2A1111',
  sprints: '#FF7A33',
  jumps: '#60A5FA',
  throws: '#A78BFA',
  distance: '#2DD4BF',
  gold: '#FFD166',
  keypad: '#121212',
  key: '#2A2A2A',
  functionKey: '#1E1E1E',
  transparent: 'transparent',
};

export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  background: '#FAFAFA',
  card: '#FFFFFF',
  raised: '#EDEDED',
  border: '#E5E5E5',
  text: '#111111',
  muted: '#636363',
  accent: '#FF7A33',
  onAccent: '#111111',
  accentText: '#B8440A',
  accentTint: '#FFF0E6',
  accentBorder: '#FFC9A8',
  positive: '#047857',
  positiveTint: '#E6F7EF',
  negative: '#C02626',
  negativeTint: '#FDEEEE',
  sprints: '#E86820',
  jumps: '#2563EB',
  throws: '#7C3AED',
  distance: '#0D9488',
  gold: '#A16207',
  keypad: '#EDEDED',
  key: '#FFFFFF',
  functionKey: '#DEDEDE',
  transparent: 'transparent',
};

export type Theme = { scheme: 'light' | 'dark'; colors: Record<ColorName, string> };

export const themes: Record<Theme['scheme'], Theme> = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};

/** Returns a styled-components interpolation: `color: ${getColor('muted')}`. */
export function getColor(name: ColorName) {
  return ({ theme }: { theme: Theme }) => theme.colors[name];
}

/** Returns the six-digit `hexColor` at 15% opacity. */
export function getTint(hexColor: string): string {
  return `${hexColor}26`;
}
