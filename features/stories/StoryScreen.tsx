import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { AccessGate } from '@/features/unlock/AccessGate';
import { bundledCatalog } from '@/lib/content/bundledCatalog';

import { StoryReader } from './StoryReader';

export function StoryScreen(): ReactNode {
  const story = bundledCatalog.findStory(useLocalSearchParams<{ storyId: string }>().storyId);
  if (!story) return <NotFoundScreen />;
  return (
    <AccessGate content={{ ...story, kind: 'story' }}>
      <StoryReader key={story.id} story={story} />
    </AccessGate>
  );
}
