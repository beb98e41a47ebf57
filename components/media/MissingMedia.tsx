import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../layout/Card';
import { ListItem } from '../lists/ListItem';
import { HighlightedText } from '../text/HighlightedText';

interface MissingMediaProps {
  mediaNoun: 'picture' | 'video';
  description: string;
}

export function MissingMedia({ mediaNoun, description }: MissingMediaProps): ReactNode {
  return (
    <View className="pt-1">
      <ListItem
        icon={ImageOff}
        hue="textMuted"
        title={`The ${mediaNoun}, in words`}
        caption="It didn’t load. You can still carry on."
      />
      <View className="gap-3 px-4 pb-4">
        <Divider />
        <HighlightedText variant="bodyLarge">{description}</HighlightedText>
      </View>
    </View>
  );
}
