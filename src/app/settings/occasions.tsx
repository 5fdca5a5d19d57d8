import type { ReactNode } from 'react';

import { LabelsScreen } from '@/features/settings';

export default function OccasionsRoute(): ReactNode {
  return <LabelsScreen kind="occasion" />;
}
