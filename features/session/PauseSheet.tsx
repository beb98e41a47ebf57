import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { ListGroup } from '@/components/lists/ListGroup';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { SettingSwitch } from '@/features/settings/SettingSwitch';
import { navigateBack } from '@/features/shell/navigateBack';
import { getUnansweredItemIds, isSessionExpired } from '@/lib/practice/sessions';
import { useServices } from '@/lib/services';
import type { Session } from '@/lib/storage/records';

const DESCRIPTION =
  'Take as long as you need. This session waits on Today until 24 hours after you started it.';
const EXPIRED_DESCRIPTION =
  'You started this session more than 24 hours ago, so it closes if you leave. Your answers are kept.';

interface PauseSheetProps {
  session: Session;
  onClose: () => void;
}

export function PauseSheet({ session, onClose }: PauseSheetProps): ReactNode {
  const isExpired = isSessionExpired(session, useServices().getCurrentTime());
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
      description={isExpired ? EXPIRED_DESCRIPTION : DESCRIPTION}
      onClose={onClose}
    >
      <ListGroup>
        <SettingSwitch name="calmFeedback" />
      </ListGroup>
      <Button icon={Play} isIconFilled label="Resume" onPress={onClose} />
      <Button
        variant="secondary"
        label={isExpired ? 'Close this session' : 'Finish later'}
        onPress={leaveSession}
      />
    </BottomSheet>
  );
}
