import Highlighter from 'lucide-react-native/icons/highlighter';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { EnterTransition } from '@/components/motion/EnterTransition';
import { HighlightContext } from '@/components/text/HighlightedText';
import { Overline } from '@/components/text/Overline';
import { useLayout } from '@/components/theme/useLayout';
import { ItemContext, ItemStimulus } from '@/features/item/ItemStimulus';
import type { ScoredItem } from '@/lib/content/schema';
import type { SessionAnswer } from '@/lib/storage/records';
import { useProfile } from '@/stores/hooks';

import { getFeedbackHeader } from './feedbackContent';
import { FeedbackPanel } from './FeedbackPanel';

/** The height of scene that stays visible above the panel, to show that the page scrolls. */
const SCENE_PREVIEW_HEIGHT = 120;

interface FeedbackViewProps {
  item: ScoredItem;
  answer: SessionAnswer;
}

/** The scene with its evidence marked, then the panel. Opens scrolled to the panel's heading. */
export function FeedbackView({ item, answer }: FeedbackViewProps): ReactNode {
  const settings = useProfile((profile) => profile.settings);
  const { columnStyle, isLargeText } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const header = getFeedbackHeader(item, answer.credit, settings);

  function scrollToPanel({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const y = nativeEvent.layout.y - (isLargeText ? 0 : SCENE_PREVIEW_HEIGHT);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView ref={scrollRef} contentContainerClassName="grow" bounces={false}>
      <View className="grow gap-3 pb-5 pt-2" style={columnStyle}>
        <Overline icon={Highlighter} color={header.hue} label="Where the cue is" />
        <HighlightContext value={{ substrings: item.evidenceSubstrings, hue: header.hue }}>
          <ItemContext item={item} />
          <ItemStimulus item={item} isDescriptionExpanded />
        </HighlightContext>
      </View>
      <View
        onLayout={scrollToPanel}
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
