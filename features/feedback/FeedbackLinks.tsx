import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { LinkChip } from '@/components/controls/Chip';
import { Control } from '@/components/controls/Control';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { InlineAlert } from '@/components/status/InlineAlert';
import { Footnote } from '@/components/text/Footnote';
import { Text } from '@/components/text/Text';
import type { ColorToken } from '@/components/theme/colors';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { ScoredItem } from '@/lib/content/schema';
import { useActions, useProfile } from '@/stores/hooks';

const DISAGREE_LABEL = 'I read it differently';

function DisagreementSheet({
  itemId,
  onClose,
}: {
  itemId: string;
  onClose: () => void;
}): ReactNode {
  const { excludeItem } = useActions();

  function excludeAndClose(): void {
    excludeItem(itemId);
    onClose();
  }

  return (
    <BottomSheet
      title={DISAGREE_LABEL}
      description="That’s fair. We give the answer that seems likeliest, but real people vary. So do families, regions and cultures."
      onClose={onClose}
    >
      <Button variant="inverse" label="Keep it" onPress={onClose} />
      <Button variant="secondary" label="Don’t show this again" onPress={excludeAndClose} />
      <Footnote text="A hidden moment leaves your sessions, your reviews and “How you read”." />
    </BottomSheet>
  );
}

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
          <Control
            accessibilityLabel={DISAGREE_LABEL}
            onPress={() => setIsSheetOpen(true)}
            className="max-w-full justify-center"
          >
            <Text variant="caption" color="textMuted" className="underline">
              {DISAGREE_LABEL}
            </Text>
          </Control>
        )}
      </View>
      {isExcluded && (
        <InlineAlert
          icon={EyeOff}
          title="You won’t see this moment again"
          detail="You can bring it back in Settings."
        />
      )}
      {isSheetOpen && <DisagreementSheet itemId={item.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
