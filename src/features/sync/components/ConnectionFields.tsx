import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { TextField, type TextFieldProps } from '@/shared/components/TextField';
import { syncStrings } from '@/shared/strings/sync';
import { spacing } from '@/shared/theme/tokens';

import type { ConnectionForm } from '../hooks/useConnectionForm';
import type { ConnectionValues } from '../utils/connectionForm';

const FIELDS = ['address', 'userName', 'password'] as const;
const strings = syncStrings.form;

function getFieldProps(form: ConnectionForm, field: keyof ConnectionValues): TextFieldProps {
  return {
    label: strings[field],
    value: form.values[field],
    error: form.errors[field],
    onChangeText: (value) => form.setValue(field, value),
    readOnly: form.isConnecting,
    autoCapitalize: 'none',
    autoCorrect: false,
  };
}

export function ConnectionFields({ form }: { form: ConnectionForm }): ReactNode {
  const addressInput = useRef<TextInput>(null);
  const userNameInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const invalidField = FIELDS.find((field) => form.errors[field]);

  // Focus scrolls the field and its error into view.
  useEffect(() => {
    const inputs = { address: addressInput, userName: userNameInput, password: passwordInput };
    if (invalidField) inputs[invalidField].current?.focus();
  }, [invalidField]);

  return (
    <View style={styles.fields}>
      <TextField
        {...getFieldProps(form, 'address')}
        ref={addressInput}
        placeholder={strings.addressPlaceholder}
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => userNameInput.current?.focus()}
      />
      <TextField
        {...getFieldProps(form, 'userName')}
        ref={userNameInput}
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        {...getFieldProps(form, 'password')}
        ref={passwordInput}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        accessory={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            iconSize={20}
            color="textSecondary"
            label={isPasswordVisible ? strings.hidePassword : strings.showPassword}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {!form.errors.password && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {strings.passwordHint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingVertical: spacing.lg },
  hint: { marginTop: -spacing.xs },
});
