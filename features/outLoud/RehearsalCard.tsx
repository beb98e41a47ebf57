import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout/Card';
import { Dialog } from '@/components/overlays/Dialog';
import { Text } from '@/components/text/Text';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { formatDate } from '@/lib/format';
import type { Rehearsal } from '@/lib/storage/records';
import { useActions } from '@/stores/hooks';

/** Shows the whole text, so it stays readable after a relock or the removal of its prompt. */
export function RehearsalCard({ rehearsal }: { rehearsal: Rehearsal }): ReactNode {
  const { deleteRehearsal } = useActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  const item = bundledCatalog.findOutLoudItem(rehearsal.itemId);
  const title = item?.title ?? 'An earlier prompt';

  return (
    <Card className="pb-1 pl-4 pr-1 pt-4">
      <View accessible className="gap-1 pr-3">
        <Text variant="caption" font="bold" color="outLoudPractice">
          {title}
        </Text>
        <Text font={rehearsal.text === '' ? 'italic' : 'medium'}>
          {rehearsal.text || 'Practised aloud'}
        </Text>
      </View>
      <View className="flex-row items-center">
        <Text variant="caption" color="textMuted" className="flex-1">
          {formatDate(rehearsal.createdAt, 'dayMonthYear')}
        </Text>
        {item && (
          <IconButton
            icon={Pencil}
            variant="plain"
            accessibilityLabel={`Edit: ${title}`}
            onPress={() => router.navigate(`/rehearsals/${rehearsal.id}`)}
          />
        )}
        <IconButton
          icon={Trash}
          variant="plain"
          accessibilityLabel={`Delete: ${title}`}
          onPress={() => setIsDialogOpen(true)}
        />
      </View>
      {isDialogOpen && (
        <Dialog
          icon={Trash}
          hue="danger"
          title="Delete this rehearsal?"
          message="It can’t be brought back."
          onClose={closeDialog}
        >
          <Button variant="inverse" label="Keep it" onPress={closeDialog} />
          <Button variant="danger" label="Delete" onPress={() => deleteRehearsal(rehearsal.id)} />
        </Dialog>
      )}
    </Card>
  );
}
