import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { TextArea } from '@/components/controls/TextArea';
import { useScrollToField } from '@/components/controls/useScrollToField';
import { Card } from '@/components/layout/Card';
import { ScreenFrame, ScrollColumn } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { SceneContent } from '@/components/scene/SceneContent';
import { InlineAlert } from '@/components/status/InlineAlert';
import { Heading } from '@/components/text/Heading';
import { Text } from '@/components/text/Text';
import { BackButton } from '@/features/shell/BackButton';
import { LeaveGuard } from '@/features/shell/LeaveGuard';
import type { OutLoudItem } from '@/lib/content/schema';
import { formatCount } from '@/lib/format';
import { countCharacters, MAX_REHEARSAL_CHARACTER_COUNT } from '@/lib/rehearsals';
import type { RehearsalSaveResult } from '@/stores/libraryActions';

import { ExampleReplies } from './ExampleReplies';

interface RehearsalEditorProps {
  item: OutLoudItem;
  savedText: string;
  onSave: (text: string) => RehearsalSaveResult;
}

export function RehearsalEditor({ item, savedText, onSave }: RehearsalEditorProps): ReactNode {
  const [text, setText] = useState(savedText);
  const [saveResult, setSaveResult] = useState<RehearsalSaveResult | null>(null);
  const { scrollRef, onViewportLayout, onFieldLayout, onFocusChange } = useScrollToField();
  const characterCount = countCharacters(text);
  const excessCount = characterCount - MAX_REHEARSAL_CHARACTER_COUNT;
  const isSaved = saveResult === 'saved';

  // Navigates after the render that disables the leave guard.
  useEffect(() => {
    if (isSaved) router.dismissTo('/rehearsals');
  }, [isSaved]);

  const footer = (
    <View className="gap-3">
      {saveResult === 'storageFull' && (
        <InlineAlert
          icon={Info}
          title="There’s no room for more rehearsals"
          detail="Delete some old ones, then save again. Your text stays here."
          action={{ label: 'Open list', onPress: () => router.push('/rehearsals') }}
        />
      )}
      <Button
        label={excessCount > 0 ? `Remove ${formatCount(excessCount, 'character')}` : 'Save'}
        isDisabled={excessCount > 0 || isSaved}
        onPress={() => setSaveResult(onSave(text))}
      />
    </View>
  );

  return (
    <ScreenFrame
      topBar={<TopBar leading={<BackButton />} caption="Out-loud practice" />}
      footer={footer}
    >
      <ScrollColumn ref={scrollRef} onLayout={onViewportLayout}>
        <Card className="p-4">
          <SceneContent scene={item.scene} hue="outLoudPractice" />
        </Card>
        <View className="gap-1 pt-1">
          <Text variant="overline" color="outLoudPractice">
            Your aim
          </Text>
          <Heading>{item.prompt}</Heading>
          <Text variant="caption" color="textMuted">
            Say your reply out loud. Nothing is recorded, and typing is optional.
          </Text>
        </View>
        <View onLayout={onFieldLayout}>
          <TextArea
            accessibilityLabel="Your reply"
            placeholder="Your reply, if you want to keep it"
            value={text}
            characterCount={characterCount}
            maxCharacterCount={MAX_REHEARSAL_CHARACTER_COUNT}
            onChangeText={setText}
            onFocusChange={onFocusChange}
          />
        </View>
        <ExampleReplies item={item} />
      </ScrollColumn>
      <LeaveGuard
        isEnabled={!isSaved && text.trim() !== savedText}
        title="Leave without saving?"
        message="What you typed here will be lost."
        stayLabel="Keep writing"
        leaveLabel="Leave without saving"
      />
    </ScreenFrame>
  );
}
