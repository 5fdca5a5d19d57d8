import type { ReactNode } from 'react';

import type { Label } from '@/features/memories/types';
import { formatLabelName } from '@/features/memories/utils/formatLabelName';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';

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
        <Chip key={id} label={formatLabelName(kind, name)} onPress={() => openLabel(kind, id)} />
      ))}
    </ChipGroup>
  );
}
