import Info from 'lucide-react-native/icons/info';
import SaveOff from 'lucide-react-native/icons/save-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineAlert, type InlineAlertProps } from '@/components/status/InlineAlert';
import type { StorageStatus } from '@/lib/storage/profileStorage';
import { useScreenStore, useStores } from '@/stores/hooks';

const FLAGS_BY_PRIORITY = ['isReadOnly', 'hasWriteError', 'hasRepairedRecords'] as const;

export function StorageNotice(): ReactNode {
  const { storageStatusStore, actions } = useStores();
  const activeFlag = useScreenStore(storageStatusStore, (status) =>
    FLAGS_BY_PRIORITY.find((flag) => status[flag]),
  );
  if (!activeFlag) return null;

  const alerts: Record<keyof StorageStatus, InlineAlertProps> = {
    isReadOnly: {
      icon: SaveOff,
      title: 'Undertone can’t save right now',
      detail: 'Your saved progress is untouched. Restart or update the app.',
    },
    hasWriteError: {
      icon: SaveOff,
      title: 'Couldn’t save, try again',
      action: { label: 'Retry', onPress: () => void actions.flushWrites() },
    },
    hasRepairedRecords: {
      icon: Info,
      title: 'Some saved data was damaged',
      detail: 'Everything that could be read is still here.',
      action: { label: 'OK', onPress: actions.dismissRepairNotice },
    },
  };
  return (
    <View className="py-2">
      <InlineAlert {...alerts[activeFlag]} />
    </View>
  );
}
