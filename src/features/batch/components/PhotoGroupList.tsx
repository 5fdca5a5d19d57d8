import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PickedPhoto } from '@/lib/services/photoLibrary';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { SegmentedTabs } from '@/shared/components/SegmentedTabs';
import { batchStrings } from '@/shared/strings/batch';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';

import { GROUP_SIZES, groupPhotos, type Grouping } from '../utils/groupPhotos';
import { PhotoGroupRow } from './PhotoGroupRow';

export const MAX_BATCH_PHOTO_COUNT = 200;

const SIZE_OPTIONS = GROUP_SIZES.map((size) => ({
  value: String(size),
  label: commonStrings.formatPhotoCount(size),
}));
const strings = batchStrings.import;

interface PhotoGroupListProps {
  photos: PickedPhoto[];
  onSave: (groups: PickedPhoto[][]) => void;
}

export function PhotoGroupList({ photos, onSave }: PhotoGroupListProps): ReactNode {
  const [grouping, setGrouping] = useState<Grouping>({ defaultSize: 1, sizesByGroupIndex: {} });
  const groups = groupPhotos(photos.slice(0, MAX_BATCH_PHOTO_COUNT), grouping);

  function resizeGroup(groupIndex: number, size: number): void {
    setGrouping({
      ...grouping,
      sizesByGroupIndex: { ...grouping.sizesByGroupIndex, [groupIndex]: size },
    });
  }

  return (
    <>
      <FlashList
        data={groups}
        renderItem={({ item, index }) => (
          <PhotoGroupRow
            position={index + 1}
            photos={item}
            onResize={(size) => resizeGroup(index, size)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {photos.length > MAX_BATCH_PHOTO_COUNT && (
              <Notice message={strings.formatLimit(MAX_BATCH_PHOTO_COUNT)} />
            )}
            <AppText role="heading" variant="headline">
              {strings.question}
            </AppText>
            <SegmentedTabs
              options={SIZE_OPTIONS}
              value={String(grouping.defaultSize)}
              onChange={(size) => setGrouping({ defaultSize: Number(size), sizesByGroupIndex: {} })}
            />
          </View>
        }
        contentContainerStyle={styles.list}
      />
      <Button
        label={strings.formatSave(groups.length)}
        onPress={() => onSave(groups)}
        style={styles.save}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.page },
  header: { gap: spacing.xxs, paddingTop: spacing.xs },
  save: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
});
