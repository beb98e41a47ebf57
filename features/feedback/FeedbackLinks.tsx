import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LinkChip } from '@/components/controls/Chip';
import { TextLink } from '@/components/controls/TextLink';
import { InlineAlert } from '@/components/status/InlineAlert';
import type { ColorToken } from '@/components/theme/colors';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { ScoredItem } from '@/lib/content/schema';
import { useProfile } from '@/stores/hooks';

import { DISAGREE_LABEL, DisagreementSheet } from './DisagreementSheet';

export function FeedbackLinks({ item, hue }: { item: ScoredItem; hue: ColorToken }): ReactNode {
  const isExcluded = useProfile(({ excludedItemIds }) => excludedItemIds.includes(item.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entry = bundledCatalog.findGlossaryEntry(item.cueId);

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {entry && (
          <LinkChip
            icon={BookOpen}
            hue={hue}
            label={entry.term}
            accessibilityLabel={`Glossary: ${entry.term}`}
            onPress={() => router.navigate(`/cue/${entry.id}`)}
          />
        )}
        {!isExcluded && (
          <TextLink label={DISAGREE_LABEL} color="textMuted" onPress={() => setIsSheetOpen(true)} />
        )}
      </View>
      {isExcluded && (
        <InlineAlert
          icon={EyeOff}
          title="You won’t see this moment again"
          detail="You can bring it back in Settings."
        />
      )}
      {isSheetOpen && <DisagreementSheet item={item} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
