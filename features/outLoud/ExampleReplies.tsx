import Feather from 'lucide-react-native/icons/feather';
import Hand from 'lucide-react-native/icons/hand';
import MoveRight from 'lucide-react-native/icons/move-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ListGroup } from '@/components/lists/ListGroup';
import { Overline } from '@/components/text/Overline';
import { Text } from '@/components/text/Text';
import type { OutLoudItem } from '@/lib/content/schema';

const REPLY_DETAILS = {
  direct: { label: 'Direct', icon: MoveRight },
  soft: { label: 'Soft', icon: Feather },
  declining: { label: 'Declining', icon: Hand },
};

export function ExampleReplies({ item }: { item: OutLoudItem }): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  if (!isRevealed)
    return (
      <Button
        variant="secondary"
        label="Show example replies"
        onPress={() => setIsRevealed(true)}
      />
    );
  return (
    <View className="gap-2.5 pt-2">
      <Overline autoFocus label="Example replies" detail="Each one is fine" />
      <ListGroup>
        {item.options.map((reply) => (
          <View key={reply.id} accessible className="gap-1 px-4 py-3.5">
            <Overline {...REPLY_DETAILS[reply.id]} color="outLoudPractice" />
            <Text font="medium">“{reply.text}”</Text>
            <Text variant="caption" color="textMuted">
              {reply.note}
            </Text>
          </View>
        ))}
      </ListGroup>
      <Text color="textSecondary">{item.explanation}</Text>
    </View>
  );
}
