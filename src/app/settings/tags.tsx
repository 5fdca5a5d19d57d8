import type { ReactNode } from 'react';

import { LabelsScreen } from '@/features/settings';

export default function TagsRoute(): ReactNode {
  return <LabelsScreen kind="tag" />;
}
