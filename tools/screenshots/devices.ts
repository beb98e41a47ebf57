import { TYPE_STYLES } from '@/components/theme/typography';

export interface Device {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
} satisfies Record<string, Device>;

/** Returns CSS that enlarges text as the system setting does, honouring each variant's limit. */
export function createFontScaleCss(fontScale: number): string {
  const rules = Object.entries(TYPE_STYLES).map(([variant, style]) => {
    const scale = Math.min(fontScale, style.maxFontScale ?? Infinity);
    return `.text-${variant} { font-size: ${style.fontSize * scale}px !important; line-height: ${style.lineHeight * scale}px !important }`;
  });
  return rules.join('\n');
}
