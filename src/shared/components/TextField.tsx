import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { textStyles } from '../theme/textStyles';
import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconComponent } from './Icon';

export interface TextFieldProps extends TextInputProps {
  /** The visible and the accessibility label. */
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  isSerif?: boolean;
  icon?: IconComponent;
  /** A control at the trailing edge, such as an IconButton. */
  accessory?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isSerif = false,
  icon,
  accessory,
  containerStyle,
  style,
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const serifVariant = multiline ? 'paragraph' : 'itemTitle';
  // On iOS, lineHeight moves the text of a single-line input off centre.
  const { lineHeight, ...font } = textStyles[isSerif ? serifVariant : 'body'];

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} size={20} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          {...inputProps}
          multiline={multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, font, multiline && [styles.multiline, { lineHeight }], style]}
        />
        {accessory}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  container: { gap: 6 },
  box: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: 14, marginRight: -spacing.xxs },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    color: colors.textPrimary,
  },
  multiline: { minHeight: 108, textAlignVertical: 'top' },
}));
