import { act, fireEvent, screen } from '@testing-library/react-native';

import { getDraft } from '@/features/editor/services/draftStore';
import type { MemoryDetails } from '@/features/memories/types';

import type { TestServices } from '../createTestServices';
import { renderApp } from '../renderApp';
import { createDraft } from './draftFixtures';

/** Opens the Details form of a new draft with one image. */
export async function renderDetailsForm(services: TestServices, details?: Partial<MemoryDetails>) {
  const draftId = await createDraft(services, 1, details);
  await renderApp(services, `/draft/${draftId}/details`);
  return { draftId, getDetails: () => getDraft(services, draftId).content.details };
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function pressControl(
  role: 'checkbox' | 'radio' | 'tab',
  name: string,
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
