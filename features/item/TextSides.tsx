import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RadioCard } from '@/components/controls/RadioOption';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { SceneContent } from '@/components/scene/SceneContent';
import { getSceneText } from '@/components/scene/sceneText';
import { getTintStyle } from '@/components/theme/colors';
import { useColors } from '@/components/theme/ThemeScope';
import { useLayout } from '@/components/theme/useLayout';
import type { ScoredItem } from '@/lib/content/schema';

import { getItemSides, getSideRadio, type OptionSelection } from './itemSides';
import { SideLabel } from './SideLabel';

interface TextSidesProps {
  item: ScoredItem;
  selection: OptionSelection | undefined;
}

export function TextSides({ item, selection }: TextSidesProps): ReactNode {
  const { isWide } = useLayout();
  const colors = useColors();
  return (
    <Columns isStacked={!isWide}>
      {getItemSides(item).map(({ label, scene }, index) => {
        const radio = getSideRadio(item, index, selection);
        const content = (
          <View className="gap-2 p-4">
            <SideLabel label={label} hue={item.skill} radio={radio} />
            <SceneContent scene={scene} hue={item.skill} />
          </View>
        );
        return radio ? (
          <RadioCard key={label} label={`${label}. ${getSceneText(scene)}`} {...radio}>
            {content}
          </RadioCard>
        ) : (
          <Card
            key={label}
            className="grow"
            style={label === 'Today' && getTintStyle(colors, item.skill)}
          >
            {content}
          </Card>
        );
      })}
    </Columns>
  );
}
