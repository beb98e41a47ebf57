import { type ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { Footnote } from '@/components/text/Footnote';
import { isSafetyItem } from '@/lib/content/safety';
import type { ScoredItem } from '@/lib/content/schema';
import { useActions } from '@/stores/hooks';

export const DISAGREE_LABEL = 'I read it differently';
const DESCRIPTION =
  'That’s fair. We give the answer that seems likeliest, but real people vary. So do families, regions and cultures. Would you like to keep this moment in your practice?';
const SAFETY_DESCRIPTION =
  'People vary, but a moment like this can be a real warning sign, so it is worth checking with someone you trust. Would you like to keep it in your practice?';

export function DisagreementSheet({
  item,
  onClose,
}: {
  item: ScoredItem;
  onClose: () => void;
}): ReactNode {
  const { excludeItem } = useActions();

  function excludeAndClose(): void {
    excludeItem(item.id);
    onClose();
  }

  return (
    <BottomSheet
      title={DISAGREE_LABEL}
      description={isSafetyItem(item) ? SAFETY_DESCRIPTION : DESCRIPTION}
      onClose={onClose}
    >
      <Button variant="inverse" label="Keep it" onPress={onClose} />
      <Button variant="secondary" label="Don’t show this again" onPress={excludeAndClose} />
      <Footnote text="A hidden moment leaves your sessions, your reviews and “How you read”." />
    </BottomSheet>
  );
}
