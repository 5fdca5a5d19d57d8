import { useMutation } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { commonStrings } from '@/shared/strings/common';
import { editorStrings } from '@/shared/strings/editor';

const strings = editorStrings.library;

export function PhotoAccessDenied({ onUseCamera }: { onUseCamera: () => void }): ReactNode {
  const services = useServices();
  const openSettings = useMutation({ mutationFn: () => services.openSystemSettings() });

  return (
    <EmptyState icon={ImageOff} title={strings.deniedTitle} message={strings.deniedMessage}>
      <Button label={commonStrings.openSettings} onPress={() => openSettings.mutate()} />
      <Button variant="secondary" label={editorStrings.source.camera} onPress={onUseCamera} />
    </EmptyState>
  );
}
