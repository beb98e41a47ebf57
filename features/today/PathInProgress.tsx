import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Control } from '@/components/controls/Control';
import { Icon } from '@/components/graphics/Icon';
import { Heading } from '@/components/text/Heading';
import { Overline } from '@/components/text/Overline';
import { Text } from '@/components/text/Text';
import { PathCard } from '@/features/paths/PathCard';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { findPathInProgress } from '@/lib/practice/paths';
import { useLearnerAudience, useProfile } from '@/stores/hooks';

export function PathInProgress(): ReactNode {
  const audience = useLearnerAudience();
  const pathProgress = useProfile((profile) => profile.pathProgress);
  const path = findPathInProgress(pathProgress, bundledCatalog, audience);
  if (!path) return null;
  return (
    <View className="gap-2.5 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink gap-1">
          <Overline icon={Route} iconColor={path.skill} label="Your path" />
          <Heading>Keep going</Heading>
        </View>
        <Control
          accessibilityLabel="All paths"
          onPress={() => router.navigate('/library?section=paths')}
          className="flex-row items-center gap-1"
        >
          <Text variant="caption" color="textSecondary">
            All paths
          </Text>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Control>
      </View>
      <PathCard path={path} />
    </View>
  );
}
