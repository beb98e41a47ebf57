import { router, type Href } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type IconComponent } from '@/components/graphics/Icon';
import { IconTile } from '@/components/graphics/IconTile';
import { CardButton } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { Heading } from '@/components/text/Heading';
import { Overline } from '@/components/text/Overline';
import { Text } from '@/components/text/Text';
import type { ColorToken } from '@/components/theme/colors';
import { useProfile } from '@/stores/hooks';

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
        <Heading>Have a look around</Heading>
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
