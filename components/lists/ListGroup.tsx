import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

interface ListGroupRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row with its part of the group's frame, so that a virtualized list can draw a group. */
export function ListGroupRow({ index, rowCount, children }: ListGroupRowProps): ReactNode {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-border bg-surface',
        index === 0 && 'rounded-t-xl border-t',
        index === rowCount - 1 && 'rounded-b-xl',
      )}
    >
      {children}
    </View>
  );
}

export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <ListGroupRow index={index} rowCount={rows.length}>
          {row}
        </ListGroupRow>
      ))}
    </View>
  );
}
