import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import { ScrollColumn, type ScrollColumnProps } from './Screen';
import { Control } from '../controls/Control';
import { Icon } from '../graphics/Icon';
import { useIsMotionReduced } from '../motion/MotionProvider';

/** Less hidden content than this is only padding and the edge of the last option. */
const MIN_HIDDEN_HEIGHT = 40;
const PAGE_FRACTION = 0.8;

/** A `ScrollColumn` that shows a button while content is hidden below. */
export function HintedScrollColumn({
  banner,
  children,
}: Pick<ScrollColumnProps, 'banner' | 'children'>): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  const metricsRef = useRef({ contentHeight: 0, viewportHeight: Infinity, offset: 0 });
  const [hasHiddenContent, setHasHiddenContent] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { contentHeight, viewportHeight, offset } = metricsRef.current;
    setHasHiddenContent(contentHeight - viewportHeight - offset > MIN_HIDDEN_HEIGHT);
  }

  function scrollOnePage(): void {
    const { offset, viewportHeight } = metricsRef.current;
    scrollRef.current?.scrollTo({
      y: offset + viewportHeight * PAGE_FRACTION,
      animated: !isMotionReduced,
    });
  }

  return (
    <View className="flex-1">
      <ScrollColumn
        ref={scrollRef}
        banner={banner}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_, contentHeight) => updateMetrics({ contentHeight })}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
      >
        {children}
      </ScrollColumn>
      {hasHiddenContent && (
        <Control
          accessibilityLabel="Scroll down"
          onPress={scrollOnePage}
          className="absolute bottom-3 right-6 items-center justify-center rounded-full border border-borderStrong bg-surfaceRaised"
        >
          <Icon icon={ArrowDown} />
        </Control>
      )}
    </View>
  );
}
