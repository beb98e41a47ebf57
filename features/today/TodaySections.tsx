import { router, type Href } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Compass from 'lucide-react-native/icons/compass';
import Eye from 'lucide-react-native/icons/eye';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Control } from '@/components/controls/Control';
import { Icon, type IconComponent } from '@/components/graphics/Icon';
import { IconTile } from '@/components/graphics/IconTile';
import { CardButton } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { Overline } from '@/components/text/Overline';
import { Text } from '@/components/text/Text';
import type { ColorToken } from '@/components/theme/colors';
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
          <Text variant="heading">Keep going</Text>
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

interface FeatureCardProps {
  icon: IconComponent;
  hue: ColorToken;
  title: string;
  caption: string;
  href: Href;
}

function FeatureCard({ icon, hue, title, caption, href }: FeatureCardProps): ReactNode {
  return (
    <CardButton
      accessibilityLabel={`${title}. ${caption}`}
      onPress={() => router.navigate(href)}
      className="grow gap-3 p-4"
    >
      <IconTile icon={icon} hue={hue} size={44} />
      <View>
        <Text font="bold">{title}</Text>
        <Text variant="caption" font="regular" color="textMuted">
          {caption}
        </Text>
      </View>
    </CardButton>
  );
}

export function FreeFeatures(): ReactNode {
  const isPurchased = useProfile(({ entitlement }) => entitlement.fullUnlock);
  return (
    <View className="gap-3 pt-2">
      <View className="gap-1">
        <Overline icon={Compass} iconColor="info" label={isPurchased ? 'Any time' : 'Also free'} />
        <Text variant="heading">Have a look around</Text>
      </View>
      <Columns>
        <FeatureCard
          icon={Eye}
          hue="primaryText"
          title="Eyes & Faces"
          caption="Name a feeling from the eyes alone"
          href="/eyes-faces"
        />
        <FeatureCard
          icon={BookOpen}
          hue="tone"
          title="Glossary"
          caption="Look up what a cue usually means"
          href="/library?section=glossary"
        />
      </Columns>
    </View>
  );
}
