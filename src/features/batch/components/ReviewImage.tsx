import { useMutation, useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isImageBlurred } from '@/features/images/services/analyzeImage';
import { canResetCrop, resetCrop, rotateClockwise } from '@/features/images/utils/imageEdits';
import { MemoryCover } from '@/features/memories';
import type { MemoryImage } from '@/features/memories/types';
import type { Size } from '@/lib/services/imageCodec';
import { useServices } from '@/lib/services/ServicesContext';
import { AppPressable } from '@/shared/components/AppPressable';
import { Chip } from '@/shared/components/Chip';
import { batchStrings } from '@/shared/strings/batch';
import { captureStrings } from '@/shared/strings/capture';
import { commonStrings } from '@/shared/strings/common';
import { imageEditorStrings } from '@/shared/strings/imageEditor';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme/tokens';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';

import { changeImageEdits, type EditsChange } from '../services/changeImageEdits';

interface ReviewImageProps {
  memoryId: string;
  image: MemoryImage;
  size: Size;
}

export function ReviewImage({ memoryId, image, size }: ReviewImageProps): ReactNode {
  const services = useServices();
  const router = useRouter();
  const { data: isBlurred } = useQuery({
    queryKey: ['isImageBlurred', image.id],
    queryFn: () => isImageBlurred(services, image),
  });
  const { mutate: changeEdits } = useMutation({
    // Mutations of one scope run in sequence, so two quick taps rotate twice.
    scope: { id: memoryId },
    mutationFn: (change: EditsChange) => changeImageEdits(services, memoryId, image.id, change),
  });

  const params = { memoryId, imageId: image.id };
  const retakeImage = (): void =>
    router.navigate({ pathname: '/batch/retake', params: { ...params, role: image.role } });
  const actions = [
    { label: captureStrings.retake, icon: Camera, onPress: retakeImage },
    {
      label: imageEditorStrings.tools.rotate,
      icon: RotateCwSquare,
      onPress: () => changeEdits(rotateClockwise),
    },
    {
      label: imageEditorStrings.crop.reset,
      icon: Undo2,
      disabled: !canResetCrop(image.edits),
      onPress: () => changeEdits(resetCrop),
    },
  ];

  return (
    <View style={{ width: size.width }}>
      <View>
        <AppPressable
          aria-label={commonStrings.roles[image.role]}
          onPress={() => router.navigate({ pathname: '/viewer', params })}
        >
          <MemoryCover image={image} {...size} />
        </AppPressable>
        {isBlurred && (
          <Chip
            variant="highlight"
            label={batchStrings.review.blurred}
            onPress={retakeImage}
            style={styles.blurred}
          />
        )}
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, icon, ...pressableProps }) => (
          <AppPressable key={label} {...pressableProps} style={styles.action}>
            <Icon icon={icon} size={17} color="textSecondary" />
            <AppText
              variant="small"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  blurred: { position: 'absolute', bottom: spacing.xxs, alignSelf: 'center' },
  actions: { flexDirection: 'row' },
  action: {
    flexGrow: 1,
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
