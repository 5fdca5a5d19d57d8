import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gift from 'lucide-react-native/icons/gift';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LabelActionSheets, useLabelActions } from '@/features/memories';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { Icon } from '@/shared/components/Icon';
import { LargeTitle } from '@/shared/components/LargeTitle';
import { ListRow } from '@/shared/components/ListRow';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Screen } from '@/shared/components/Screen';
import { commonStrings } from '@/shared/strings/common';
import { settingsStrings } from '@/shared/strings/settings';
import { spacing } from '@/shared/theme/tokens';

import { CreateLabelButton } from '../components/CreateLabelButton';
import { RowSkeletons } from '../components/RowSkeletons';
import { useManagedLabels, type ManagedLabelKind } from '../hooks/useManagedLabels';

export function LabelsScreen({ kind }: { kind: ManagedLabelKind }): ReactNode {
  const { labels, error, retry } = useManagedLabels(kind);
  const actions = useLabelActions(kind);
  const { title, emptyTitle, emptyMessage } = settingsStrings.labels[kind];

  function renderPlaceholder(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!labels) return <RowSkeletons />;
    return (
      <EmptyState icon={kind === 'tag' ? Tag : Gift} title={emptyTitle} message={emptyMessage} />
    );
  }

  return (
    <Screen isReadableWidth>
      <NavigationBar backLabel={commonStrings.tabs.settings}>
        <CreateLabelButton kind={kind} />
      </NavigationBar>
      <FlashList
        data={labels}
        keyExtractor={({ id }) => id}
        renderItem={({ item: label }) => (
          <ListRow
            title={label.name}
            value={commonStrings.formatMemoryCount(label.memoryCount)}
            accessory={<Icon icon={Ellipsis} size={18} color="textSecondary" />}
            onPress={() => actions.openMenu(label)}
          />
        )}
        ListHeaderComponent={<LargeTitle title={title} />}
        ListEmptyComponent={renderPlaceholder()}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <LabelActionSheets actions={actions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.xl },
});
