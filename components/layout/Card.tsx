import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Control, type ControlProps } from '../controls/Control';

const CARD_CLASS = 'overflow-hidden rounded-lg border border-border bg-surface';

export function Card({ className, ...viewProps }: ViewProps): ReactNode {
  return <View className={clsx(CARD_CLASS, className)} {...viewProps} />;
}

export function CardButton({ className, ...controlProps }: ControlProps): ReactNode {
  return <Control className={clsx(CARD_CLASS, className)} {...controlProps} />;
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}
