import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { galleryStrings } from '@/shared/strings/gallery';

import type { GalleryFilter } from '../hooks/useGalleryFilter';

const ICONS = { all: ImagePlus, treasured: Heart, recent: Clock, needsDetails: Check, label: Tag };

function getEmptyReason({ segment, selectedChip }: GalleryFilter): keyof typeof ICONS {
  if (!selectedChip) return segment;
  return selectedChip.query.needsDetails ? 'needsDetails' : 'label';
}

export function GalleryEmptyState({ filter }: { filter: GalleryFilter }): ReactNode {
  const reason = getEmptyReason(filter);
  return (
    <EmptyState icon={ICONS[reason]} {...galleryStrings.empty[reason]}>
      {reason !== 'all' && (
        <Button
          variant="secondary"
          label={galleryStrings.showAll}
          onPress={() => filter.updateFilter({ segment: 'all', chipId: null })}
        />
      )}
    </EmptyState>
  );
}
