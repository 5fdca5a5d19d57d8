import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Memory } from '@/features/memories/types';
import { useServices } from '@/lib/services/ServicesContext';
import { AppText } from '@/shared/components/AppText';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { TextButton } from '@/shared/components/TextButton';
import { recognitionStrings } from '@/shared/strings/recognition';
import { spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { requeueFailedImages } from '../services/requeueImages';
import { getTextStatus } from '../utils/getTextStatus';

interface TextStatusRowProps {
  memory: Memory;
  onEdit: () => void;
}

export function TextStatusRow({ memory, onEdit }: TextStatusRowProps): ReactNode {
  const services = useServices();
  const { colors } = useTheme();
  const retry = useMutation({ mutationFn: () => requeueFailedImages(services, memory.id) });
  const status = getTextStatus(memory);
  const hasFailed = status === 'failed' || status === 'partlyFailed';

  return (
    <ChipGroup style={hasFailed && styles.failedRow}>
      {status === 'reading' && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      <AppText
        aria-live="polite"
        variant="caption"
        color={hasFailed ? 'error' : 'textSecondary'}
        style={styles.status}
      >
        {recognitionStrings.statuses[status]}
      </AppText>
      <ChipGroup style={styles.actions}>
        {hasFailed && (
          <TextButton
            label={recognitionStrings.retry}
            icon={RotateCw}
            size="small"
            onPress={() => retry.mutate()}
          />
        )}
        <TextButton
          label={memory.recognizedText ? recognitionStrings.editText : recognitionStrings.typeText}
          icon={Pencil}
          size="small"
          onPress={onEdit}
        />
      </ChipGroup>
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  failedRow: { marginTop: spacing.xs },
  status: { flexGrow: 1, flexShrink: 1 },
  actions: { flexShrink: 1, columnGap: spacing.lg },
});
