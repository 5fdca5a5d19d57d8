import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { commonStrings } from '../strings/common';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** A placeholder cannot wrap, so it grows less than body text. */
const MAX_FONT_SCALE = 1.75;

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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
