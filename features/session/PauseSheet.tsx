import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { ListGroup } from '@/components/lists/ListGroup';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { SettingSwitch } from '@/features/settings/SettingSwitch';
import { navigateBack } from '@/features/shell/navigateBack';
import { formatDate } from '@/lib/format';
import { getExpiryTime, getUnansweredItemIds, isSessionExpired } from '@/lib/practice/sessions';
import { useServices } from '@/lib/services';
import type { Session } from '@/lib/storage/records';

const EXPIRED_DESCRIPTION =
  'You started this session more than 24 hours ago, so it closes if you leave. Your answers are kept.';

interface PauseSheetProps {
  session: Session;
  onClose: () => void;
}

export function PauseSheet({ session, onClose }: PauseSheetProps): ReactNode {
  const isExpired = isSessionExpired(session, useServices().getCurrentTime());
  const expiryLabel = formatDate(getExpiryTime(session).toISOString(), 'weekdayTime');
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
      description={
        isExpired
          ? EXPIRED_DESCRIPTION
          : `You can resume from Today until ${expiryLabel}. Your answers are kept either way.`
      }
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
