import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { discardDraft, removeDraftImage, useDraftServices, type Draft } from '@/features/editor';
import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { confirmAction } from '@/lib/services/alerts';
import { imageEditorStrings } from '@/shared/strings/imageEditor';

/** Returns a function that deletes an image after confirmation, or the memory with its last image. */
export function useDeleteImage(draft: Draft): (imageId: string) => void {
  const services = useDraftServices();
  const router = useRouter();

  async function deleteMemory(): Promise<void> {
    if (draft.before) await deleteMemories(services, [draft.id]);
    await discardDraft(services, draft.id);
    if (router.canDismiss()) router.dismissAll();
    else router.replace('/');
  }

  const { mutate, isPending } = useMutation({
    mutationFn: async (imageId: string) => {
      const isLastImage = draft.content.images.length === 1;
      const prompt = isLastImage ? imageEditorStrings.deleteMemory : imageEditorStrings.deleteImage;
      if (!(await confirmAction(services.alerts, { ...prompt, isDestructive: true }))) return;
      await (isLastImage ? deleteMemory() : removeDraftImage(services, draft.id, imageId));
    },
  });

  return (imageId) => {
    if (!isPending) mutate(imageId);
  };
}
