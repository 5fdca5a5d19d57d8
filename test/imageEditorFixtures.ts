import { fireEvent, screen } from '@testing-library/react-native';

import { updateDraftContent } from '@/features/editor/services/draftStore';
import { startDraft } from '@/features/editor/services/startDraft';
import type { ImageEdits } from '@/features/images/types';
import { EMPTY_DETAILS } from '@/features/memories/schema';

import type { TestServices } from './createTestServices';
import { drawQuadrants, importFixture } from './imageFixtures';

/** Starts a titled draft with one image for each item of `editsList`: a front, then extras. */
export async function createDraftWithImages(
  services: TestServices,
  editsList: Partial<ImageEdits>[],
): Promise<string> {
  const images = await Promise.all(
    editsList.map(async (edits, index) => ({
      ...(await importFixture(services, drawQuadrants().jpeg(), edits)),
      role: index === 0 ? 'front' : 'extra',
    })),
  );
  const draftId = await startDraft(services);
  const details = { ...EMPTY_DETAILS, title: 'Four colours' };
  await updateDraftContent(services, draftId, () => ({ details, images }));
  return draftId;
}

export async function performAccessibilityAction(label: string, actionName: string): Promise<void> {
  fireEvent(await screen.findByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
