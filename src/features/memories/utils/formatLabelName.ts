import { commonStrings } from '@/shared/strings/common';

import type { LabelKind } from '../types';

export function formatLabelName(kind: LabelKind, name: string): string {
  return kind === 'tag' ? commonStrings.formatTag(name) : name;
}
