import { clsx } from 'clsx';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/graphics/Icon';
import { CardButton } from '@/components/layout/Card';
import { DecorativeImage } from '@/components/media/FillImage';
import { Text } from '@/components/text/Text';
import { useLayout } from '@/components/theme/useLayout';
import type { Story } from '@/lib/content/schema';
import { useContentAccess } from '@/stores/hooks';

import { BookmarkButton } from './BookmarkButton';

export function StoryCard({ story, isFeatured }: { story: Story; isFeatured: boolean }): ReactNode {
  const isUnlocked = useContentAccess({ kind: 'story' });
  const isStacked = useLayout().isLargeText || isFeatured;
  const coverStep = story.steps[story.coverStepIndex];
  const lengthLabel = `${story.steps.length} steps`;

  return (
    <View className={isStacked ? 'justify-end' : 'justify-center'}>
      <CardButton
        accessibilityLabel={`${story.title}. ${lengthLabel}${isUnlocked ? '' : '. Locked'}`}
        onPress={() => router.navigate(`/story/${story.id}`)}
        className={clsx(!isStacked && 'flex-row')}
      >
        <View
          className={clsx(
            'bg-surfaceRaised',
            isStacked ? 'aspect-[3/2] w-full' : 'min-h-24 w-[36%] max-w-36',
          )}
        >
          {coverStep && <DecorativeImage mediaPath={coverStep.image} contentPosition="top" />}
        </View>
        <View className={clsx('justify-center gap-0.5 py-3 pl-4 pr-12', !isStacked && 'flex-1')}>
          <Text variant={isStacked ? 'heading' : 'body'} font={isStacked ? 'extraBold' : 'bold'}>
            {story.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {isFeatured ? `${lengthLabel} · ${story.summary}` : lengthLabel}
          </Text>
        </View>
      </CardButton>
      <View
        className={clsx(
          'absolute right-1 h-12 w-12 items-center justify-center',
          isStacked && 'bottom-5',
        )}
        pointerEvents={isUnlocked ? 'auto' : 'none'}
      >
        {isUnlocked ? (
          <BookmarkButton story={story} variant="plain" />
        ) : (
          <Icon icon={Lock} size={18} color="textMuted" />
        )}
      </View>
    </View>
  );
}
