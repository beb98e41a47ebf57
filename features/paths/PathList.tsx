import type { ReactNode } from 'react';

import { VirtualList } from '@/components/lists/VirtualList';
import { isForAudience } from '@/lib/content/audience';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { useLearnerAudience } from '@/stores/hooks';

import { PathCard } from './PathCard';

export function PathList({ header }: { header: ReactNode }): ReactNode {
  const audience = useLearnerAudience();
  const paths = bundledCatalog.paths.filter((path) => isForAudience(path, audience));
  return (
    <VirtualList
      header={header}
      data={paths}
      rowGap={12}
      initialRowCount={5}
      renderItem={({ item }) => <PathCard path={item} />}
    />
  );
}
