import { useMutation } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useEditMemory } from '@/features/editor';
import { updateDetails } from '@/features/memories/services/updateDetails';
import type { Memory } from '@/features/memories/types';
import { PlayMontageButton } from '@/features/montage';
import { useServices } from '@/lib/services/ServicesContext';
import { IconButton } from '@/shared/components/IconButton';
import { TextButton } from '@/shared/components/TextButton';
import { commonStrings } from '@/shared/strings/common';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { playLightHaptic } from '@/shared/utils/haptics';

export function MemoryActions({ memory }: { memory: Memory }): ReactNode {
  const services = useServices();
  const editMemory = useEditMemory();
  const { mutate: setTreasured } = useMutation({
    mutationFn: (treasured: boolean) => updateDetails(services, memory.id, { treasured }),
  });

  function toggleTreasured(): void {
    playLightHaptic();
    setTreasured(!memory.treasured);
  }

  return (
    <>
      <IconButton
        icon={Heart}
        label={memory.treasured ? commonStrings.unmarkTreasured : commonStrings.markTreasured}
        color={memory.treasured ? 'treasured' : 'textPrimary'}
        isIconFilled={memory.treasured}
        onPress={toggleTreasured}
      />
      {memory.images.length > 0 && (
        <PlayMontageButton variant="icon" query={{ memoryIds: [memory.id] }} title={memory.title} />
      )}
      <TextButton
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        label={commonStrings.edit}
        onPress={() => editMemory(memory.id)}
        style={styles.edit}
      />
    </>
  );
}

const styles = StyleSheet.create({ edit: { justifyContent: 'flex-end' } });
