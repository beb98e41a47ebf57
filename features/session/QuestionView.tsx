import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RadioOption } from '@/components/controls/RadioOption';
import { HintedScrollColumn } from '@/components/layout/HintedScrollColumn';
import { EnterTransition } from '@/components/motion/EnterTransition';
import { SKILL_DETAILS } from '@/components/skillDetails';
import { Heading } from '@/components/text/Heading';
import { Overline } from '@/components/text/Overline';
import type { OptionSelection } from '@/features/item/itemSides';
import { ItemContext, ItemStimulus } from '@/features/item/ItemStimulus';
import type { Option, ScoredItem } from '@/lib/content/schema';
import { useProfile, useSetting } from '@/stores/hooks';

const REVIEW_DETAIL = { detail: 'Review', detailIcon: RotateCcw, detailColor: 'info' } as const;

interface QuestionViewProps {
  item: ScoredItem;
  options: Option[];
  selection: OptionSelection;
}

export function QuestionView({ item, options, selection }: QuestionViewProps): ReactNode {
  const autoplayVideo = useSetting('autoplayVideo');
  const alwaysShowDescriptions = useSetting('alwaysShowDescriptions');
  const isReview = useProfile(({ reviewSchedules }) =>
    reviewSchedules.some(({ itemId }) => itemId === item.id),
  );
  const detailProps = isReview ? REVIEW_DETAIL : { detail: `Level ${item.level}` };
  const { name, icon } = SKILL_DETAILS[item.skill];
  const isPair = item.kind === 'pair';
  const prompt = <Heading className="pt-1">{item.prompt}</Heading>;

  return (
    <EnterTransition type="fade" style={{ flex: 1 }}>
      <HintedScrollColumn>
        <Overline autoFocus icon={icon} color={item.skill} label={name} {...detailProps} />
        <ItemContext item={item} />
        {isPair && prompt}
        <ItemStimulus
          item={item}
          selection={isPair ? selection : undefined}
          isDescriptionExpanded={alwaysShowDescriptions}
          autoplay={autoplayVideo}
        />
        {!isPair && prompt}
        {!isPair && (
          <View role="radiogroup" className="gap-2">
            {options.map((option) => (
              <RadioOption
                key={option.id}
                label={option.text}
                isSelected={option === selection.selectedOption}
                onPress={() => selection.onSelect(option)}
              />
            ))}
          </View>
        )}
      </HintedScrollColumn>
    </EnterTransition>
  );
}
