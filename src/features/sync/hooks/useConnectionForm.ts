import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { noop } from 'es-toolkit/function/noop';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { confirmAction } from '@/lib/services/alerts';
import { useServices } from '@/lib/services/ServicesContext';
import { syncStrings } from '@/shared/strings/sync';

import { useSyncEngine } from '../SyncContext';
import type { WebDavAccount } from '../types';
import {
  getConnectionErrors,
  parseConnectionValues,
  type ConnectionErrors,
  type ConnectionValues,
} from '../utils/connectionForm';

export interface ConnectionForm {
  values: ConnectionValues;
  errors: ConnectionErrors;
  isConnecting: boolean;
  setValue(field: keyof ConnectionValues, value: string): void;
  submitForm(): void;
}

const DISCARD_CONFIRMATION = {
  title: syncStrings.form.discardTitle,
  message: syncStrings.form.discardMessage,
  confirmLabel: syncStrings.form.discard,
  isDestructive: true,
};

export function useConnectionForm(
  account?: WebDavAccount,
  onConnected?: () => void,
): ConnectionForm {
  const { alerts } = useServices();
  const engine = useSyncEngine();
  const navigation = useNavigation();
  // The stored password is not filled in, so that it cannot be shown or sent to a new address.
  const initialValues = {
    address: account?.url ?? '',
    userName: account?.userName ?? '',
    password: '',
  };
  const [values, setValues] = useState(initialValues);

  const { mutate, reset, error, isPending, isSuccess } = useMutation({
    mutationFn: async () => engine.connectAccount(parseConnectionValues(values)),
    // The form shows the error, instead of the default alert.
    onError: noop,
  });

  usePreventRemove(!isSuccess && !isEqual(values, initialValues), ({ data }) => {
    void confirmAction(alerts, DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  // An effect, because the screen can close only after usePreventRemove has released it.
  const handleConnected = useEffectEvent(() => onConnected?.());
  useEffect(() => {
    if (isSuccess) handleConnected();
  }, [isSuccess]);

  return {
    values,
    errors: error ? getConnectionErrors(error) : {},
    isConnecting: isPending,
    setValue(field, value) {
      setValues((previous) => ({ ...previous, [field]: value }));
      if (error) reset();
    },
    submitForm() {
      if (!isPending) mutate();
    },
  };
}
