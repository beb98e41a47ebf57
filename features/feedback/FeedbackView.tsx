import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { EnterTransition } from '@/components/motion/EnterTransition';
import { useLayout } from '@/components/theme/useLayout';
import type { ScoredItem } from '@/lib/content/schema';
import type { SessionAnswer } from '@/lib/storage/records';
import { useProfile } from '@/stores/hooks';

import { EvidenceCard } from './EvidenceCard';
import { getFeedbackHeader } from './feedbackContent';
import { FeedbackPanel } from './FeedbackPanel';

/** A panel that starts lower than this fraction of the window is scrolled to the top. */
const MAX_PANEL_OFFSET_FRACTION = 0.54;

interface FeedbackViewProps {
  item: ScoredItem;
  answer: SessionAnswer;
}

export function FeedbackView({ item, answer }: FeedbackViewProps): ReactNode {
  const settings = useProfile((profile) => profile.settings);
  const { columnStyle } = useLayout();
  const maxPanelOffset = useWindowDimensions().height * MAX_PANEL_OFFSET_FRACTION;
  const scrollRef = useRef<ScrollView>(null);
  const isFirstLayoutRef = useRef(true);
  const header = getFeedbackHeader(item, answer.credit, settings);

  function revealPanel({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isFirstLayoutRef.current && layout.y > maxPanelOffset) {
      scrollRef.current?.scrollTo({ y: layout.y, animated: false });
    }
    isFirstLayoutRef.current = false;
  }

  return (
    <ScrollView ref={scrollRef} contentContainerClassName="grow" bounces={false}>
      <View className="grow pb-4" style={columnStyle}>
        <EvidenceCard item={item} hue={header.hue} />
      </View>
      <View
        onLayout={revealPanel}
        className="overflow-hidden"
        style={[columnStyle, { paddingHorizontal: 0 }]}
      >
        <EnterTransition type="slideUp">
          <FeedbackPanel item={item} answer={answer} header={header} settings={settings} />
        </EnterTransition>
      </View>
    </ScrollView>
  );
}
