import type { ReactNode } from 'react';

import type { Label } from '@/features/memories/types';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { commonStrings } from '@/shared/strings/common';

import { useOpenLabel } from '../hooks/useOpenLabel';

interface LabelChipsProps {
  kind: 'person' | 'tag';
  labels: Label[];
}

export function LabelChips({ kind, labels }: LabelChipsProps): ReactNode {
  const openLabel = useOpenLabel();
  return (
    <ChipGroup>
      {labels.map(({ id, name }) => (
        <Chip
          key={id}
          label={kind === 'tag' ? commonStrings.formatTag(name) : name}
          onPress={() => openLabel(kind, id)}
        />
      ))}
    </ChipGroup>
  );
}
