import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { TextButton } from '@/shared/components/TextButton';
import { backupStrings } from '@/shared/strings/backup';
import { spacing } from '@/shared/theme/tokens';

import type { Problem } from '../types';

const PAGE_SIZE = 20;
const strings = backupStrings.problems;

export function ProblemList({ problems }: { problems: Problem[] }): ReactNode {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (problems.length === 0) return null;
  return (
    <View style={styles.list}>
      <SectionLabel>{strings.title}</SectionLabel>
      {problems.slice(0, shownCount).map(({ name, reason }, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={strings.reasons[reason]}
          leading={<Icon icon={CircleAlert} size={20} color="error" />}
        />
      ))}
      {problems.length > shownCount && (
        <TextButton
          label={strings.formatMore(problems.length - shownCount)}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginBottom: spacing.md } });
