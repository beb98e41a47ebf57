import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { ListGroup } from '@/components/lists/ListGroup';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { SettingSwitch } from '@/features/settings/SettingSwitch';
import { navigateBack } from '@/features/shell/BackButton';
import { getUnansweredItemIds } from '@/lib/practice/sessions';
import type { Session } from '@/lib/storage/records';

interface PauseSheetProps {
  session: Session;
  onClose: () => void;
}

export function PauseSheet({ session, onClose }: PauseSheetProps): ReactNode {
  const itemCount = session.itemIds.length;
  const answeredCount = itemCount - getUnansweredItemIds(session).length;

  function leaveSession(): void {
    onClose();
    navigateBack();
  }

  return (
    <BottomSheet
      overline={`${answeredCount} of ${itemCount} answered`}
      title="Paused"
      description="Take as long as you need. Your place is saved on Today for up to 24 hours."
      onClose={onClose}
    >
      <ListGroup>
        <SettingSwitch name="calmFeedback" />
      </ListGroup>
      <Button icon={Play} isIconFilled label="Resume" onPress={onClose} />
      <Button variant="secondary" label="Finish later" onPress={leaveSession} />
    </BottomSheet>
  );
}
