import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';

import { navigateBack } from './navigateBack';

export function BackButton(): ReactNode {
  return <IconButton icon={ArrowLeft} accessibilityLabel="Go back" onPress={navigateBack} />;
}

export function CloseButton(): ReactNode {
  return <IconButton icon={X} accessibilityLabel="Close" onPress={navigateBack} />;
}
