import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Scene } from '@/lib/content/schema';

import { MessageBubble } from './MessageBubble';
import { SpeakerLine } from './SpeakerLine';
import { Divider } from '../layout/Card';
import { HighlightedText } from '../text/HighlightedText';
import type { ColorToken } from '../theme/colors';

export const SceneContent = memo(function SceneContent({
  scene,
  hue,
}: {
  scene: Scene;
  hue: ColorToken;
}): ReactNode {
  return (
    <View className="gap-3">
      <HighlightedText color="textSecondary">{scene.context}</HighlightedText>
      {scene.lines.length > 0 && <Divider />}
      {scene.lines.map((line, index) =>
        scene.format === 'chat' ? (
          <MessageBubble
            key={index}
            line={line}
            hue={hue}
            startsTurn={line.speaker !== scene.lines[index - 1]?.speaker}
          />
        ) : (
          <SpeakerLine key={index} line={line} hue={hue} />
        ),
      )}
    </View>
  );
});
