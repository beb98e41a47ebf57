import { useWindowDimensions, type ViewStyle } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.3;
const NARROW_WINDOW_WIDTH = 360;
const WIDE_WINDOW_WIDTH = 600;
const MAX_COLUMN_WIDTH = 680;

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
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  const gutter = isNarrow ? 16 : 20;
  return {
    isLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
    isNarrow,
    isWide: width >= WIDE_WINDOW_WIDTH,
    gutter,
    columnStyle: {
      width: '100%',
      maxWidth: MAX_COLUMN_WIDTH,
      alignSelf: 'center',
      paddingHorizontal: gutter,
    },
  };
}
