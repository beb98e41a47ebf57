import { useWindowDimensions, type ViewStyle } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.3;
const NARROW_WINDOW_WIDTH = 360;
const WIDE_COLUMN_WIDTH = 600;
const MIN_COLUMN_WIDTH = 360;
const MAX_COLUMN_WIDTH = 680;
/** Keeps a full-width 4:3 picture inside the viewport in landscape. */
const MAX_COLUMN_WIDTH_TO_HEIGHT_RATIO = 0.75;

interface Layout {
  /** Rows become columns and decoration is dropped. */
  isLargeText: boolean;
  isNarrow: boolean;
  isWide: boolean;
  gutter: number;
  /** The centred content column, including its gutters. */
  columnStyle: ViewStyle;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const heightLimitedWidth = Math.max(height * MAX_COLUMN_WIDTH_TO_HEIGHT_RATIO, MIN_COLUMN_WIDTH);
  const columnWidth = Math.min(width, heightLimitedWidth, MAX_COLUMN_WIDTH);
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  const gutter = isNarrow ? 16 : 20;
  return {
    isLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
    isNarrow,
    isWide: columnWidth >= WIDE_COLUMN_WIDTH,
    gutter,
    columnStyle: {
      width: '100%',
      maxWidth: columnWidth,
      alignSelf: 'center',
      paddingHorizontal: gutter,
    },
  };
}
