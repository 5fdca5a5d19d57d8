import type { ComponentProps, ReactNode } from 'react';

import { Avatar } from '@/shared/components/Avatar';
import { ListRow } from '@/shared/components/ListRow';
import { commonStrings } from '@/shared/strings/common';

import type { LabelKind, LabelSummary } from '../types';

interface LabelRowProps extends Partial<ComponentProps<typeof ListRow>> {
  kind: LabelKind;
  label: LabelSummary;
}

/** A person, tag or occasion in a list of choices. */
export function LabelRow({ kind, label, ...rowProps }: LabelRowProps): ReactNode {
  return (
    <ListRow
      title={label.name}
      titleVariant="itemTitle"
      subtitle={commonStrings.formatMemoryCount(label.memoryCount)}
      leading={kind === 'person' && <Avatar name={label.name} />}
      {...rowProps}
    />
  );
}
