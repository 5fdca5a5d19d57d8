import { Stack, useRouter } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';

import { DraftGuard, useAddImages, useLeaveDraft, type Draft } from '@/features/editor';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { PillButton } from '@/shared/components/PillButton';
import { Screen } from '@/shared/components/Screen';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { commonStrings } from '@/shared/strings/common';
import { imageEditorStrings } from '@/shared/strings/imageEditor';
import { ImmersiveThemeProvider } from '@/shared/theme/ImmersiveThemeProvider';

import { ImageEditor } from '../components/ImageEditor';

// From iOS 26 a swipe anywhere goes back, which would take over drags of handles and sliders.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

function DraftImages({ draft }: { draft: Draft }): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const addImages = useAddImages(draft.id);
  const isNewMemory = draft.before === null;
  const hasImages = draft.content.images.length > 0;
  useLeaveDraft(draft.id, isNewMemory);

  function openDetails(): void {
    router.navigate({ pathname: '/draft/[draftId]/details', params: { draftId: draft.id } });
  }

  return (
    <Screen>
      <NavigationBar title={imageEditorStrings.title}>
        {isNewMemory ? (
          <PillButton label={commonStrings.next} disabled={!hasImages} onPress={openDetails} />
        ) : (
          <PillButton label={commonStrings.done} onPress={goBack} />
        )}
      </NavigationBar>
      {hasImages ? (
        <ImageEditor draft={draft} onAddImages={addImages} />
      ) : (
        <EmptyState
          icon={ImagePlus}
          title={imageEditorStrings.emptyTitle}
          message={imageEditorStrings.emptyMessage}
        >
          <Button label={imageEditorStrings.addImages} onPress={addImages} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function EditImagesScreen({ draftId }: { draftId: string }): ReactNode {
  return (
    <ImmersiveThemeProvider>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <DraftGuard draftId={draftId}>{(draft) => <DraftImages draft={draft} />}</DraftGuard>
    </ImmersiveThemeProvider>
  );
}
