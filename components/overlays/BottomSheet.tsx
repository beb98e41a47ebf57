import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { IconButton } from '../controls/IconButton';
import { ScreenHeader } from '../layout/ScreenHeader';
import { EnterTransition } from '../motion/EnterTransition';
import { useLayout } from '../theme/useLayout';

interface BottomSheetProps {
  overline?: string;
  title: string;
  description: string;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({ onClose, children, ...headerProps }: BottomSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { columnStyle, gutter } = useLayout();
  return (
    <Overlay onClose={onClose} className="justify-end">
      <EnterTransition
        type="slideUp"
        style={[columnStyle, { flexShrink: 1, marginTop: insets.top + 12, paddingHorizontal: 0 }]}
      >
        <ScrollView
          className="rounded-t-xxl border border-b-0 border-border bg-surface"
          bounces={false}
        >
          <View
            className="gap-3"
            style={{ padding: gutter, paddingBottom: Math.max(insets.bottom, gutter) }}
          >
            <ScreenHeader
              {...headerProps}
              autoFocus
              trailing={<IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />}
            />
            {children}
          </View>
        </ScrollView>
      </EnterTransition>
    </Overlay>
  );
}
