import { router, useNavigation } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Dialog } from '@/components/overlays/Dialog';
import { findOpenSession } from '@/lib/practice/sessions';
import type { Session, SessionSource } from '@/lib/storage/records';
import { useStores } from '@/stores/hooks';

type DialogState =
  { type: 'emptyPool' } | { type: 'conflict'; source: SessionSource; openSession: Session };

interface SessionLauncher {
  /** Starts and opens a session, first offering to resume one that is still open. */
  launchSession: (source: SessionSource) => void;
  /** Render this in the calling screen. */
  launchDialog: ReactNode;
}

/** The screen of an active `openSession` is already in the stack, so it is reused. */
function showSession(sessionId: string, openSession: Session | undefined): void {
  if (openSession?.state === 'active') router.dismissTo(`/session/${sessionId}`);
  else router.navigate(`/session/${sessionId}`);
}

export function useSessionLauncher(): SessionLauncher {
  const { profileStore, actions } = useStores();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<DialogState | null>(null);
  const closeDialog = (): void => setDialog(null);

  function startSession(source: SessionSource, openSession?: Session): void {
    const sessionId = actions.startSession(source);
    setDialog(sessionId ? null : { type: 'emptyPool' });
    if (sessionId) showSession(sessionId, openSession);
  }

  function resumeSession(openSession: Session): void {
    closeDialog();
    showSession(openSession.id, openSession);
  }

  function launchSession(source: SessionSource): void {
    // The second half of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    actions.refreshDate();
    const openSession = findOpenSession(profileStore.getState().sessions);
    if (openSession) setDialog({ type: 'conflict', source, openSession });
    else startSession(source);
  }

  const launchDialog = (
    <>
      {dialog?.type === 'conflict' && (
        <Dialog
          icon={Pause}
          hue="info"
          title="You have a paused session"
          message="Starting a new one closes it. The answers you gave are kept."
          onClose={closeDialog}
        >
          <Button
            variant="inverse"
            label="Resume"
            onPress={() => resumeSession(dialog.openSession)}
          />
          <Button
            variant="secondary"
            label="Start new"
            onPress={() => startSession(dialog.source, dialog.openSession)}
          />
          <Button variant="text" label="Cancel" onPress={closeDialog} />
        </Dialog>
      )}
      {dialog?.type === 'emptyPool' && (
        <Dialog
          icon={EyeOff}
          hue="info"
          title="These moments are hidden"
          message="You chose not to see them again. You can bring them back in Settings."
          onClose={closeDialog}
        >
          <Button variant="inverse" label="OK" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
  return { launchSession, launchDialog };
}
