import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import type { Story } from '@/lib/content/schema';
import { useActions, useProfile } from '@/stores/hooks';

interface BookmarkButtonProps {
  story: Story;
  variant: 'outlined' | 'plain';
}

export function BookmarkButton({ story, variant }: BookmarkButtonProps): ReactNode {
  const { toggleStoryBookmark } = useActions();
  const isBookmarked = useProfile(({ storyBookmarks }) =>
    storyBookmarks.some(({ storyId }) => storyId === story.id),
  );
  return (
    <IconButton
      icon={Bookmark}
      variant={variant}
      accessibilityLabel={`Bookmark ${story.title}`}
      isSelected={isBookmarked}
      onPress={() => toggleStoryBookmark(story.id)}
    />
  );
}
