interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  /** The largest system text scale that applies. Absent means no limit. */
  maxFontScale?: number;
}

export type TextVariant =
  | 'display'
  | 'title'
  | 'heading'
  | 'bodyLarge'
  | 'button'
  | 'body'
  | 'caption'
  | 'counter'
  | 'overline'
  | 'label';

export const TYPE_STYLES: Record<TextVariant, TypeStyle> = {
  display: { fontSize: 32, lineHeight: 36, letterSpacing: -0.5, maxFontScale: 1.7 },
  title: { fontSize: 28, lineHeight: 32, letterSpacing: -0.4, maxFontScale: 1.7 },
  heading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.2, maxFontScale: 1.7 },
  bodyLarge: { fontSize: 18, lineHeight: 26 },
  // Docked buttons at a larger scale would leave no room for the content that they act on.
  button: { fontSize: 17, lineHeight: 24, maxFontScale: 2 },
  body: { fontSize: 16, lineHeight: 24 },
  caption: { fontSize: 14, lineHeight: 20 },
  counter: { fontSize: 14, lineHeight: 20, maxFontScale: 1.7 },
  overline: { fontSize: 12, lineHeight: 16, letterSpacing: 1.2, maxFontScale: 2 },
  label: { fontSize: 12, lineHeight: 16, maxFontScale: 1.3 },
};
