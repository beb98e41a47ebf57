import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { RadioCard } from '@/components/controls/RadioOption';
import { Card, CardButton } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { DescriptionPanel } from '@/components/media/DescriptionPanel';
import { FillImage } from '@/components/media/FillImage';
import { PictureViewer } from '@/components/media/PictureViewer';
import { useMediaSource } from '@/components/media/useMediaSource';
import { HighlightedText } from '@/components/text/HighlightedText';
import { Overline } from '@/components/text/Overline';
import type { ColorToken } from '@/components/theme/colors';
import { useLayout } from '@/components/theme/useLayout';
import type { ScoredItem } from '@/lib/content/schema';

import {
  getItemSides,
  getSideRadio,
  type ItemSide,
  type OptionSelection,
  type SideRadio,
} from './itemSides';
import { SideLabel } from './SideLabel';

interface PictureSideProps {
  side: ItemSide;
  hue: ColorToken;
  radio: SideRadio | undefined;
}

/** A tap selects the side when it has a `radio`, and otherwise enlarges its picture. */
function PictureSide({ side, hue, radio }: PictureSideProps): ReactNode {
  const { source, reportError } = useMediaSource(side.mediaPath);
  const { isLargeText } = useLayout();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const enlargePicture = (): void => setIsEnlarged(true);
  const label = `${side.label}. ${side.description}`;

  const content = (
    <View className="grow justify-between p-1.5 pb-0">
      {source === null ? (
        <View className="grow gap-2 p-2">
          <Overline icon={ImageOff} label="In words" />
          <HighlightedText>{side.description}</HighlightedText>
        </View>
      ) : (
        <View
          className="w-full overflow-hidden rounded-sm"
          style={{ aspectRatio: isLargeText ? 4 / 3 : 3 / 4 }}
        >
          <FillImage source={source} onError={reportError} />
        </View>
      )}
      <View className="min-h-12 justify-center px-2">
        <SideLabel label={side.label} hue={hue} radio={radio} />
      </View>
    </View>
  );

  return (
    <View className="grow">
      {radio ? (
        <RadioCard label={label} {...radio}>
          {content}
        </RadioCard>
      ) : (
        <CardButton
          accessibilityLabel={`${label} Enlarge`}
          disabled={source === null}
          onPress={enlargePicture}
          className="grow"
        >
          {content}
        </CardButton>
      )}
      {radio && source !== null && (
        <View className="absolute bottom-0.5 right-0">
          <IconButton
            icon={Maximize2}
            variant="plain"
            accessibilityLabel={`Enlarge picture ${side.label}`}
            onPress={enlargePicture}
          />
        </View>
      )}
      {isEnlarged && source !== null && (
        <PictureViewer
          source={source}
          description={side.description}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </View>
  );
}

interface PictureSidesProps {
  item: ScoredItem;
  selection: OptionSelection | undefined;
  isDescriptionExpanded: boolean;
}

export function PictureSides({
  item,
  selection,
  isDescriptionExpanded,
}: PictureSidesProps): ReactNode {
  const sides = getItemSides(item);
  return (
    <View className="gap-2">
      <Columns>
        {sides.map((side, index) => (
          <PictureSide
            key={side.label}
            side={side}
            hue={item.skill}
            radio={getSideRadio(item, index, selection)}
          />
        ))}
      </Columns>
      <Card>
        <DescriptionPanel
          descriptions={sides.map(({ label, description }) => `${label}: ${description}`)}
          isAlwaysExpanded={isDescriptionExpanded}
        />
      </Card>
    </View>
  );
}
