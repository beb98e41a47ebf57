import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { VirtualList } from '@/components/lists/VirtualList';
import { isForAudience } from '@/lib/content/audience';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { Story } from '@/lib/content/schema';
import { useLearnerAudience, useStores } from '@/stores/hooks';

import { StoryCard } from './StoryCard';

export function StoryList({ header }: { header: ReactNode }): ReactNode {
  const audience = useLearnerAudience();
  const { profileStore } = useStores();
  // The order is fixed on focus, so that toggling a bookmark does not reorder the visible rows.
  const [bookmarks, setBookmarks] = useState(profileStore.getState().storyBookmarks);
  useFocusEffect(
    useCallback(() => setBookmarks(profileStore.getState().storyBookmarks), [profileStore]),
  );
  const getBookmarkIndex = (story: Story): number =>
    bookmarks.findIndex(({ storyId }) => storyId === story.id);
  const stories = bundledCatalog.stories
    .filter((story) => isForAudience(story, audience))
    .sort((first, second) => getBookmarkIndex(second) - getBookmarkIndex(first));

  return (
    <VirtualList
      header={header}
      data={stories}
      rowGap={12}
      initialRowCount={4}
      renderItem={({ item, index }) => <StoryCard story={item} isFeatured={index === 0} />}
    />
  );
}
