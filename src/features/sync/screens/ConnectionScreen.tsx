import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/FieldError';
import { FormLayout } from '@/shared/components/FormLayout';
import { LargeTitle } from '@/shared/components/LargeTitle';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { syncStrings } from '@/shared/strings/sync';

import { ConnectionFields } from '../components/ConnectionFields';
import { useConnectionForm } from '../hooks/useConnectionForm';
import type { WebDavAccount } from '../types';

const strings = syncStrings.form;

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
  const form = useConnectionForm(account, onConnected);

  function handleConnect(): void {
    Keyboard.dismiss();
    form.submitForm();
  }

  return (
    <Screen isReadableWidth>
      <NavigationBar backLabel={backLabel} />
      <FormLayout
        footer={
          <>
            {form.errors.form && <FieldError message={form.errors.form} />}
            <Button
              label={form.isConnecting ? strings.connecting : strings.connect}
              isBusy={form.isConnecting}
              onPress={handleConnect}
            />
          </>
        }
      >
        <LargeTitle title={strings.title} />
        <AppText color="textSecondary">{strings.introduction}</AppText>
        <ConnectionFields form={form} />
      </FormLayout>
    </Screen>
  );
}
