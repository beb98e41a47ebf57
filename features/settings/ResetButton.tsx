import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Dialog } from '@/components/overlays/Dialog';
import { useActions } from '@/stores/hooks';

const MESSAGE =
  'This deletes your answers, reviews, levels, XP, streak, path progress, Eyes & Faces results and saved rehearsals. It can’t be undone.\n\nYour purchase, settings and bookmarks stay.';

export function ResetButton(): ReactNode {
  const { resetProgress } = useActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  function confirmReset(): void {
    resetProgress();
    closeDialog();
    router.navigate('/');
  }

  return (
    <View className="pt-2">
      <Button
        variant="danger"
        icon={RotateCcw}
        label="Reset progress"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          icon={RotateCcw}
          hue="danger"
          title="Reset progress?"
          message={MESSAGE}
          onClose={closeDialog}
        >
          <Button variant="inverse" label="Keep my progress" onPress={closeDialog} />
          <Button variant="danger" label="Delete my progress" onPress={confirmReset} />
        </Dialog>
      )}
    </View>
  );
}
