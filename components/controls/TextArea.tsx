import type { ReactNode } from 'react';

import { formatNumber } from '@/lib/format';

import { TextField } from './TextField';
import { Text } from '../text/Text';

interface TextAreaProps {
  accessibilityLabel: string;
  placeholder: string;
  value: string;
  characterCount: number;
  /** Only displayed. Longer text is kept, so that the writer chooses what to cut. */
  maxCharacterCount: number;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function TextArea({
  characterCount,
  maxCharacterCount,
  ...fieldProps
}: TextAreaProps): ReactNode {
  const isOverLimit = characterCount > maxCharacterCount;
  return (
    <TextField
      {...fieldProps}
      multiline
      textAlignVertical="top"
      className="max-h-32 min-h-16 px-4 pt-3"
      trailing={
        <Text
          variant="label"
          font={isOverLimit ? 'bold' : 'medium'}
          color={isOverLimit ? 'warning' : 'textMuted'}
          aria-label={`${characterCount} of ${maxCharacterCount} characters`}
          className="px-4 pb-2 pt-1 text-right"
        >
          {formatNumber(characterCount)} / {formatNumber(maxCharacterCount)}
        </Text>
      }
    />
  );
}
