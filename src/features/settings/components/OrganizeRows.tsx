import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/shared/components/ListRow';
import { commonStrings } from '@/shared/strings/common';
import { settingsStrings } from '@/shared/strings/settings';

import { useManagedLabels, type ManagedLabelKind } from '../hooks/useManagedLabels';

function LabelsRow({ kind, href }: { kind: ManagedLabelKind; href: Href }): ReactNode {
  const router = useRouter();
  const { labels } = useManagedLabels(kind);

  return (
    <ListRow
      title={settingsStrings.labels[kind].title}
      value={labels && commonStrings.formatNumber(labels.length)}
      hasChevron
      onPress={() => router.navigate(href)}
    />
  );
}

export function OrganizeRows(): ReactNode {
  return (
    <>
      <LabelsRow kind="occasion" href="/settings/occasions" />
      <LabelsRow kind="tag" href="/settings/tags" />
    </>
  );
}
