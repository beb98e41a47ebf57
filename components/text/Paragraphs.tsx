import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** Renders long-form `text` whose paragraphs are separated by a blank line. */
export function Paragraphs({ text }: { text: string }): ReactNode {
  return (
    <View className="gap-3">
      {text.split('\n\n').map((paragraph) => (
        <Text key={paragraph} variant="bodyLarge" color="textSecondary">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}
