import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';

/** Falls back to Today when a link opened the screen with no history behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton(): ReactNode {
  return <IconButton icon={ArrowLeft} accessibilityLabel="Go back" onPress={navigateBack} />;
}

export function CloseButton(): ReactNode {
  return <IconButton icon={X} accessibilityLabel="Close" onPress={navigateBack} />;
}
