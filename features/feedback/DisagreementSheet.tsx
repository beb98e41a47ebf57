import { type ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { Footnote } from '@/components/text/Footnote';
import { useActions } from '@/stores/hooks';

export const DISAGREE_LABEL = 'I read it differently';

export function DisagreementSheet({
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
