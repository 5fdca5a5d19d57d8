import { Stack, useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { FormLayout } from '@/shared/components/FormLayout';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { Notice } from '@/shared/components/Notice';
import { PillButton } from '@/shared/components/PillButton';
import { Screen } from '@/shared/components/Screen';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useLayout } from '@/shared/hooks/useLayout';
import { editorStrings } from '@/shared/strings/editor';
import { getErrorMessage } from '@/shared/utils/errors';

import { DetailsFields } from '../components/details/DetailsFields';
import { DraftGuard } from '../components/DraftGuard';
import { PhotoProgressOverlay } from '../components/PhotoProgressOverlay';
import { useDetailsForm } from '../hooks/useDetailsForm';
import { useLeaveDraft } from '../hooks/useLeaveDraft';
import { useSaveDraft } from '../hooks/useSaveDraft';
import type { Draft } from '../types';

const strings = editorStrings.details;

export function DetailsScreen({ draftId }: { draftId: string }): ReactNode {
  return <DraftGuard draftId={draftId}>{(draft) => <DetailsForm draft={draft} />}</DraftGuard>;
}

function DetailsForm({ draft }: { draft: Draft }): ReactNode {
  const router = useRouter();
  const { isShortWindow } = useLayout();
  const isEdit = draft.before !== null;
  const saveLabel = isEdit ? strings.saveChanges : strings.saveNew;
  const { isSaving, progress, saveError, startSave } = useSaveDraft(draft);
  const { errors, storageError, titleRef, notesRef, changeDetails, submitForm } = useDetailsForm(
    draft,
    startSave,
  );
  // An edit starts here and opens Edit Images; a new memory arrives from there.
  const openRoute = isEdit ? router.navigate : router.dismissTo;
  useLeaveDraft(draft.id, isEdit);

  return (
    <Screen
      isReadableWidth
      overlay={isSaving && <PhotoProgressOverlay title={strings.saving} progress={progress} />}
    >
      <Stack.Screen options={{ gestureEnabled: !isSaving }} />
      <NavigationBar title={isEdit ? strings.editTitle : strings.newTitle}>
        {isShortWindow && <PillButton label={saveLabel} onPress={submitForm} />}
      </NavigationBar>
      <FormLayout
        footer={
          <>
            {saveError && <FailureNotice error={saveError} message={strings.saveFailed} />}
            {!saveError && storageError !== null && (
              <FailureNotice error={storageError} message={strings.draftNotStored} />
            )}
            {!isShortWindow && <Button label={saveLabel} onPress={submitForm} />}
          </>
        }
      >
        <DetailsFields
          draft={draft}
          errors={errors}
          titleRef={titleRef}
          notesRef={notesRef}
          onChange={changeDetails}
          onEditImages={() => openRoute(`/draft/${draft.id}/images`)}
        />
      </FormLayout>
    </Screen>
  );
}

function FailureNotice({ error, message }: { error: unknown; message: string }): ReactNode {
  const title = getErrorMessage(error);
  useAnnouncement(title);
  return <Notice tone="error" icon={CircleAlert} title={title} message={message} />;
}
