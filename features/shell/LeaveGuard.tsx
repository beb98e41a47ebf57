import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Dialog } from '@/components/overlays/Dialog';

interface LeaveGuardProps {
  isEnabled: boolean;
  title: string;
  message: string;
  stayLabel: string;
  leaveLabel: string;
}

/** Asks for confirmation before any navigation removes the screen, including back gestures. */
export function LeaveGuard({
  isEnabled,
  title,
  message,
  stayLabel,
  leaveLabel,
}: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const closeDialog = (): void => setBlockedAction(null);
  const leaveScreen = (): void => {
    closeDialog();
    navigation.dispatch(blockedAction);
  };
  return (
    <Dialog icon={DoorOpen} hue="info" title={title} message={message} onClose={closeDialog}>
      <Button variant="inverse" label={stayLabel} onPress={closeDialog} />
      <Button variant="secondary" label={leaveLabel} onPress={leaveScreen} />
    </Dialog>
  );
}
