import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactNode {
  return (
    <MessageScreen
      icon={Compass}
      title="We can’t find that page"
      hint="The link may be old. Your progress is safe."
      action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
    />
  );
}
