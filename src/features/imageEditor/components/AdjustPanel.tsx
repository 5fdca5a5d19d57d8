import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Adjustments } from '@/features/images/types';

import type { UpdateEdits } from '../types';
import { AdjustmentRow } from './AdjustmentRow';

const ADJUSTMENT_NAMES = ['brightness', 'contrast', 'warmth'] as const;

interface AdjustPanelProps {
  values: Adjustments;
  adjustments: SharedValue<Adjustments>;
  updateEdits: UpdateEdits;
}

export function AdjustPanel({ values, adjustments, updateEdits }: AdjustPanelProps): ReactNode {
  return ADJUSTMENT_NAMES.map((name) => (
    <AdjustmentRow
      key={name}
      name={name}
      value={values[name]}
      adjustments={adjustments}
      onChange={(value) => updateEdits((edits) => ({ ...edits, [name]: value }))}
    />
  ));
}
