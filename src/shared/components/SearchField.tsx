import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { commonStrings } from '../strings/common';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText, ...fieldProps }: SearchFieldProps): ReactNode {
  return (
    <TextField
      role="searchbox"
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...fieldProps}
      value={value}
      onChangeText={onChangeText}
      accessory={
        value !== '' && (
          <IconButton
            icon={CircleX}
            iconSize={19}
            color="textSecondary"
            label={commonStrings.clearText}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
