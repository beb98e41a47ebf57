import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FillImage } from './FillImage';
import { IconButton } from '../controls/IconButton';
import { Overlay } from '../overlays/Overlay';
import { Footnote } from '../text/Footnote';

const HEIGHT_FRACTION = 0.62;
const MAX_ZOOM_SCALE = 2;

interface PictureViewerProps {
  source: number;
  description: string;
  onClose: () => void;
}

/** A 4:3 picture already spans a phone's width, so it is enlarged past it and scrolls sideways. */
export function PictureViewer({ source, description, onClose }: PictureViewerProps): ReactNode {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const height = window.height * HEIGHT_FRACTION;
  const width = (height * 4) / 3;
  const overflowWidth = Math.max(width - window.width, 0);

  return (
    <Overlay onClose={onClose} className="bg-background">
      <View
        className="flex-1"
        style={{ paddingTop: insets.top + 4, paddingBottom: insets.bottom + 12 }}
      >
        <View className="items-end" style={{ paddingRight: insets.right + 20 }}>
          <IconButton icon={X} accessibilityLabel="Close the picture" onPress={onClose} />
        </View>
        <ScrollView
          ref={scrollRef}
          horizontal
          maximumZoomScale={MAX_ZOOM_SCALE}
          contentContainerClassName="grow items-center justify-center"
          onContentSizeChange={() =>
            scrollRef.current?.scrollTo({ x: overflowWidth / 2, animated: false })
          }
        >
          <View accessible role="img" aria-label={description} style={{ width, height }}>
            <FillImage source={source} contentFit="contain" />
          </View>
        </ScrollView>
        {overflowWidth > 0 && <Footnote text="Drag sideways to see more." />}
      </View>
    </Overlay>
  );
}
