import type { ReactElement, ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';

import { useLayout } from '../theme/useLayout';

interface VirtualListProps<T> extends Pick<FlatListProps<T>, 'data' | 'renderItem'> {
  /** Scrolls with the rows. */
  header: ReactNode;
  emptyState?: ReactElement;
  rowGap?: number;
  /** The number of rows that fill the first screen. */
  initialRowCount?: number;
}

/** The scrolling content of a `ScreenFrame`, for a long list. */
export function VirtualList<T extends { id: string }>({
  header,
  emptyState,
  rowGap = 0,
  initialRowCount = 8,
  ...listProps
}: VirtualListProps<T>): ReactNode {
  const { columnStyle } = useLayout();
  return (
    <FlatList
      {...listProps}
      ListHeaderComponent={
        <View className="gap-3" style={{ paddingBottom: 12 - rowGap }}>
          {header}
        </View>
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={[
        columnStyle,
        { flexGrow: 1, gap: rowGap, paddingTop: 8, paddingBottom: 16 },
      ]}
      initialNumToRender={initialRowCount}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
