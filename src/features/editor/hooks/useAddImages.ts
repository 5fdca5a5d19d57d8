import { useRouter } from 'expo-router';

import { showMessage } from '@/lib/services/alerts';
import { editorStrings } from '@/shared/strings/editor';
import { getErrorMessage } from '@/shared/utils/errors';

import { useDraftServices } from '../DraftServicesContext';
import { getDraft } from '../services/draftStore';
import { assertCanAddImage } from '../utils/draftAssertions';

/** Returns a function that opens the source sheet for a draft, or says why it takes no more images. */
export function useAddImages(draftId: string): () => void {
  const services = useDraftServices();
  const router = useRouter();

  return () => {
    try {
      assertCanAddImage(getDraft(services, draftId));
      router.navigate({ pathname: '/add', params: { draftId } });
    } catch (error) {
      void showMessage(services.alerts, editorStrings.cannotAddImages, getErrorMessage(error));
    }
  };
}
