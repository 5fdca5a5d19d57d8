import { FlashList } from '@shopify/flash-list';
import { range } from 'es-toolkit/math/range';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LabelRow, useLabels } from '@/features/memories';
import type { LabelKind, LabelSummary } from '@/features/memories/types';
import { AppText } from '@/shared/components/AppText';
import { Avatar } from '@/shared/components/Avatar';
import { ErrorState } from '@/shared/components/ErrorState';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Skeleton } from '@/shared/components/Skeleton';
import { SkeletonGroup } from '@/shared/components/SkeletonGroup';
import { commonStrings } from '@/shared/strings/common';
import { pickerStrings } from '@/shared/strings/pickers';
import { spacing } from '@/shared/theme/tokens';

import type { LabelSelection } from '../../hooks/useLabelSelection';
import { useRecentPeople } from '../../hooks/useRecentPeople';
import type { LabelField } from '../../types';
import { findName, LABEL_KINDS, listLabelOptions } from '../../utils/labelSelection';

const SKELETON_ROW_COUNT = 5;

interface LabelOptionListProps {
  field: LabelField;
  selection: LabelSelection;
  onToggle: (name: string) => void;
}

export function LabelOptionList({ field, selection, onToggle }: LabelOptionListProps): ReactNode {
  const kind = LABEL_KINDS[field];
  const { data: labels, error, refetch } = useLabels(kind);
  const recentPeople = useRecentPeople(field);
  const { selectedNames, typedName, nameError } = selection;

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!labels) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        {range(SKELETON_ROW_COUNT).map((index) => (
          <Skeleton key={index} width="60%" />
        ))}
      </SkeletonGroup>
    );
  }

  const options = listLabelOptions(labels, recentPeople, typedName);
  const listedNames = [...selectedNames, ...options.map((label) => label.name)];
  const canCreate = typedName !== '' && !nameError && !findName(listedNames, typedName);
  const isEmpty = typedName === '' && listedNames.length === 0;

  if (isEmpty) {
    return (
      <AppText color="textSecondary" align="center" style={styles.hint}>
        {pickerStrings.kinds[kind].empty}
      </AppText>
    );
  }
  return (
    <FlashList
      data={options}
      extraData={selectedNames}
      keyExtractor={(label) => label.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      renderItem={({ item }) => (
        <LabelOption
          kind={kind}
          label={item}
          isSelected={findName(selectedNames, item.name) !== undefined}
          onPress={() => onToggle(item.name)}
        />
      )}
      ListFooterComponent={
        canCreate ? (
          <ListRow
            title={pickerStrings.formatCreate(typedName, kind)}
            leading={<Avatar icon={Plus} />}
            onPress={() => onToggle(typedName)}
          />
        ) : null
      }
    />
  );
}

interface LabelOptionProps {
  kind: LabelKind;
  label: LabelSummary;
  isSelected: boolean;
  onPress: () => void;
}

function LabelOption({ kind, label, isSelected, onPress }: LabelOptionProps): ReactNode {
  const isPerson = kind === 'person';
  const countText =
    label.memoryCount > 0 ? commonStrings.formatMemoryCount(label.memoryCount) : undefined;

  return (
    <LabelRow
      kind={kind}
      label={label}
      role={kind === 'occasion' ? 'radio' : 'checkbox'}
      aria-label={label.name}
      aria-checked={isSelected}
      subtitle={isPerson ? countText : undefined}
      value={isPerson ? undefined : countText}
      accessory={isSelected && <Icon icon={Check} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, paddingTop: spacing.xl },
  hint: { padding: spacing.xl },
});
