import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

const FIELD_MARGIN = 8;

interface FieldScrollHandlers {
  scrollRef: RefObject<ScrollView | null>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** For a view whose parent starts at the top of the scroll content. */
  onFieldLayout: (event: LayoutChangeEvent) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** Keeps the end of a focused field visible as it grows and as the keyboard shrinks the viewport. */
export function useScrollToField(): FieldScrollHandlers {
  const scrollRef = useRef<ScrollView>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [fieldBottom, setFieldBottom] = useState(0);

  useEffect(() => {
    const y = fieldBottom + FIELD_MARGIN - viewportHeight;
    if (isFocused && y > 0) scrollRef.current?.scrollTo({ y, animated: false });
  }, [fieldBottom, isFocused, viewportHeight]);

  return {
    scrollRef,
    onViewportLayout: ({ nativeEvent: { layout } }) => setViewportHeight(layout.height),
    onFieldLayout: ({ nativeEvent: { layout } }) => setFieldBottom(layout.y + layout.height),
    onFocusChange: setIsFocused,
  };
}
