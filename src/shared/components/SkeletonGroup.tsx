import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { commonStrings } from '../strings/common';

/** Presents the Skeletons inside it to screen readers as one "Loading" element. */
export function SkeletonGroup(props: ViewProps): ReactNode {
  return <View accessible role="progressbar" aria-label={commonStrings.loading} {...props} />;
}
