import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/FieldError';
import { LargeTitle } from '@/shared/components/LargeTitle';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { syncStrings } from '@/shared/strings/sync';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { sizes, spacing } from '@/shared/theme/tokens';

import { ConnectionFields } from '../components/ConnectionFields';
import { useConnectionForm } from '../hooks/useConnectionForm';
import type { WebDavAccount } from '../types';

const strings = syncStrings.form;

/** Keeps the focused field and its error above the Connect button, which follows the keyboard. */
const FOOTER_CLEARANCE = sizes.button + 2 * spacing.xxl;

interface ConnectionScreenProps {
  /** The account whose address and user name are filled in. */
  account?: WebDavAccount;
  backLabel?: string;
  onConnected?: () => void;
}

export function ConnectionScreen({
  account,
  backLabel,
  onConnected,
}: ConnectionScreenProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const form = useConnectionForm(account, onConnected);

  function handleConnect(): void {
    Keyboard.dismiss();
    form.submitForm();
  }

  return (
    <Screen isReadableWidth>
      <NavigationBar backLabel={backLabel} />
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <LargeTitle title={strings.title} />
        <AppText color="textSecondary">{strings.introduction}</AppText>
        <ConnectionFields form={form} />
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
        {form.errors.form && <FieldError message={form.errors.form} />}
        <Button
          label={form.isConnecting ? strings.connecting : strings.connect}
          isBusy={form.isConnecting}
          onPress={handleConnect}
        />
      </KeyboardStickyView>
    </Screen>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.page },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
    backgroundColor: colors.background,
  },
}));
