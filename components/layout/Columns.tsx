import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../theme/useLayout';

interface ColumnsProps {
  /** Stacks the children at every text size. */
  isStacked?: boolean;
  children: ReactNode;
}

/** Equal columns that stack with large text. Absent children leave no gap. */
export function Columns({ isStacked, children }: ColumnsProps): ReactNode {
  const isRow = !useLayout().isLargeText && !isStacked;
  return (
    <View className={clsx('gap-2', isRow && 'flex-row')}>
      {Children.map(
        children,
        (child) => child && <View className={clsx(isRow && 'flex-1')}>{child}</View>,
      )}
    </View>
  );
}
