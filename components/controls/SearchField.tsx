import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { Icon } from '../graphics/Icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <TextField
      role="searchbox"
      accessibilityLabel={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      frameClassName="flex-row items-center gap-3 pl-4"
      className="min-h-12 min-w-0 flex-1 ios:leading-5"
      leading={<Icon icon={Search} color="textMuted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            variant="plain"
            accessibilityLabel="Clear text"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
