import { keyBy } from 'es-toolkit/array/keyBy';
import { omit } from 'es-toolkit/object/omit';
import pLimit from 'p-limit';

import type { MemoryContent } from '@/features/memories/types';
import { loadPersistedStore } from '@/lib/persistedStore';
import type { Services } from '@/lib/services/types';

import { draftStateSchema } from '../schema';
import type { Draft, DraftServices, DraftState, DraftStore } from '../types';
import { hasChanges } from '../utils/draftContent';

// A process that ends during a flow leaves its draft behind, even one that holds nothing.
function omitUnchangedDrafts({ draftsById, pickerDraftId }: DraftState): DraftState {
  const drafts = Object.values(draftsById).filter(
    (draft) => hasChanges(draft) || draft.id === pickerDraftId,
  );
  return { draftsById: keyBy(drafts, ({ id }) => id), pickerDraftId };
}

export async function loadDraftStore({ keyValueStorage }: Services): Promise<DraftStore> {
  const store = await loadPersistedStore(keyValueStorage, {
    key: 'drafts',
    formatVersion: 1,
    schema: draftStateSchema.transform(omitUnchangedDrafts),
    initialState: { draftsById: {}, pickerDraftId: null },
  });
  return { ...store, taskQueues: new Map(), pendingDetections: new Map() };
}

export function listDrafts({ drafts }: DraftServices): Draft[] {
  return Object.values(drafts.getState().draftsById);
}

export function findDraft({ drafts }: DraftServices, draftId: string): Draft | null {
  return drafts.getState().draftsById[draftId] ?? null;
}

export function getDraft(services: DraftServices, draftId: string): Draft {
  const draft = findDraft(services, draftId);
  if (!draft) throw new Error(`No draft has draftId ${draftId}`);
  return draft;
}

/** Stores `draft` and removes the draft `replacedId`, in one write. */
export function putDraft(
  { drafts }: DraftServices,
  draft: Draft,
  replacedId = draft.id,
): Promise<void> {
  const otherDrafts = omit(drafts.getState().draftsById, [replacedId]);
  return drafts.saveState({ draftsById: { ...otherDrafts, [draft.id]: draft } });
}

/** Removes the draft from the store and leaves its files. */
export function dropDraft({ drafts }: DraftServices, draftId: string): Promise<void> {
  return drafts.saveState({ draftsById: omit(drafts.getState().draftsById, [draftId]) });
}

/** Applies the changes synchronously, and resolves when they are stored. */
export async function updateDraftContent(
  services: DraftServices,
  draftId: string,
  getChanges: (content: MemoryContent) => Partial<MemoryContent>,
): Promise<void> {
  const draft = getDraft(services, draftId);
  const content = { ...draft.content, ...getChanges(draft.content) };
  await putDraft(services, { ...draft, content, updatedAt: services.getCurrentTime() });
}

/** Runs `task` after the draft's earlier tasks, so that Save and Discard see every added image. */
export function enqueueDraftTask<Result>(
  { drafts }: DraftServices,
  draftId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const enqueue = drafts.taskQueues.get(draftId) ?? pLimit(1);
  drafts.taskQueues.set(draftId, enqueue);
  return enqueue(task);
}
