import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { HeroCard } from '@/components/layout/HeroCard';
import { Heading } from '@/components/text/Heading';
import { Text } from '@/components/text/Text';

interface SessionCardProps {
  art: ReactNode;
  overline: string;
  title: string;
  buttonLabel: string;
  onPress: () => void;
  children: ReactNode;
}

export function SessionCard({
  art,
  overline,
  title,
  buttonLabel,
  onPress,
  children,
}: SessionCardProps): ReactNode {
  return (
    <HeroCard art={art}>
      <Text variant="overline" color="primaryText">
        {overline}
      </Text>
      <Heading variant="display">{title}</Heading>
      <View className="pb-2">{children}</View>
      <Button variant="inverse" icon={Play} isIconFilled label={buttonLabel} onPress={onPress} />
    </HeroCard>
  );
}
