const DARK_COLORS = {
  background: '#09090b',
  surface: '#18181b',
  surfaceRaised: '#27272a',
  border: '#2c2c31',
  borderStrong: '#7c7c86',
  track: '#37373d',
  text: '#fafafa',
  textSecondary: '#d4d4d8',
  textMuted: '#a1a1aa',
  primary: '#10b981',
  onPrimary: '#09090b',
  primaryText: '#34d399',
  primaryContainer: '#122b25',
  warning: '#fbbf24',
  info: '#a5b4fc',
  danger: '#f87171',
  dangerContainer: '#2e1b1e',
  inverseSurface: '#fafafa',
  onInverseSurface: '#09090b',
  scrim: '#000000bf',
  brandGlow: '#10b981',
  practiceGlow: '#6366f1',
  heroTop: '#133d35',
  heroMiddle: '#08261f',
  heroBottom: '#0b1214',
  // One hue per skill, named after the skill.
  tone: '#38bdf8',
  bodyCues: '#facc15',
  subtext: '#a78bfa',
  groupDynamics: '#2dd4bf',
  conflict: '#e2bc86',
  outLoudPractice: '#a3e635',
  pressure: '#9db7e8',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'dark' | 'light';

const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#f5f6f5',
  surface: '#ffffff',
  surfaceRaised: '#ececee',
  border: '#dedee2',
  track: '#d5d8d8',
  text: '#131316',
  textSecondary: '#3f3f46',
  textMuted: '#5b5b64',
  primary: '#047857',
  onPrimary: '#ffffff',
  primaryText: '#046c4e',
  primaryContainer: '#dff5eb',
  warning: '#7a5a00',
  info: '#4338ca',
  danger: '#b91c1c',
  dangerContainer: '#fdeaea',
  inverseSurface: '#18181b',
  onInverseSurface: '#fafafa',
  tone: '#0369a1',
  bodyCues: '#7a5a00',
  subtext: '#5b34d0',
  groupDynamics: '#0f6e67',
  conflict: '#7a5420',
  outLoudPractice: '#456f0e',
  pressure: '#3b5588',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

function toHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Returns the red, green and blue bytes of a `#rrggbb` colour. */
export function getColorChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** `color` is `#rrggbb`. */
export function applyOpacity(color: string, opacity: number): string {
  return color + toHexByte(opacity * 255);
}

/** Returns the opaque result of `foreground` at `opacity` over `background`. Both are `#rrggbb`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = getColorChannels(background);
  const channels = getColorChannels(foreground).map((channel, index) =>
    toHexByte(channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity)),
  );
  return `#${channels.join('')}`;
}

export function getTintColor(colors: Colors, hue: ColorToken): string {
  return blendColors(colors[hue], colors.surface, 0.1);
}

export function getHighlightColor(colors: Colors, hue: ColorToken): string {
  return blendColors(colors[hue], colors.surface, 0.22);
}

export function getTintStyle(
  colors: Colors,
  hue: ColorToken,
): { backgroundColor: string; borderColor: string } {
  return {
    backgroundColor: getTintColor(colors, hue),
    borderColor: blendColors(colors[hue], colors.surface, 0.26),
  };
}

/** Returns the colour at the top of a page. The light theme ignores `hue`. */
export function getGlowColor(scheme: ColorScheme, hue: ColorToken): string {
  const colors = COLORS_BY_SCHEME[scheme];
  return blendColors(colors[scheme === 'dark' ? hue : 'brandGlow'], colors.background, 0.2);
}
