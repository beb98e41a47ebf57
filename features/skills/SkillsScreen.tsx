import { router, type Href } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Eye from 'lucide-react-native/icons/eye';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/graphics/Icon';
import { CardButton } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Text } from '@/components/text/Text';
import { getTintStyle } from '@/components/theme/colors';
import { useColors } from '@/components/theme/ThemeScope';
import { SKILLS } from '@/lib/content/constants';
import { getSkillProgress } from '@/lib/practice/levels';
import { useProfile } from '@/stores/hooks';

import { SkillCard } from './SkillCard';

function Shortcut({
  icon,
  label,
  href,
}: {
  icon: IconComponent;
  label: string;
  href: Href;
}): ReactNode {
  const colors = useColors();
  return (
    <CardButton
      accessibilityLabel={label}
      onPress={() => router.navigate(href)}
      className="grow items-center justify-center gap-2 px-1 py-4"
      style={getTintStyle(colors, 'primaryText')}
    >
      <Icon icon={icon} color="primaryText" size={22} />
      <Text variant="caption" font="bold" className="text-center">
        {label}
      </Text>
    </CardButton>
  );
}

export function SkillsScreen(): ReactNode {
  const skillProgress = useProfile((profile) => profile.skillProgress);
  return (
    <Screen hasTabBar>
      <ScreenHeader overline="Seven ways to read people" title="Skills" />
      <Columns>
        <Shortcut icon={Eye} label="Eyes & Faces" href="/eyes-faces" />
        <Shortcut icon={MessageSquareQuote} label="Rehearse" href="/out-loud" />
        <Shortcut icon={ChartSpline} label="How you read" href="/insights" />
      </Columns>
      <View className="gap-2">
        {SKILLS.map((skill) => (
          <SkillCard key={skill} progress={getSkillProgress(skillProgress, skill)} />
        ))}
      </View>
    </Screen>
  );
}
