export { DraftGuard } from './components/DraftGuard';
export { DraftsProvider } from './components/DraftsProvider';
export { useDraftServices } from './DraftServicesContext';
export { useAddImages } from './hooks/useAddImages';
export { useDraft } from './hooks/useDraft';
export { useEditMemory } from './hooks/useEditMemory';
export { useLeaveDraft } from './hooks/useLeaveDraft';
export { addCapturedImage, addPhotos, replaceCapturedImage } from './services/addImages';
export { discardDraft } from './services/discardDraft';
export {
  removeDraftImage,
  reorderDraftImages,
  updateDraftDetails,
  updateDraftImage,
} from './services/editDraft';
export { saveDraft } from './services/saveDraft';
export { startDraft, startEditDraft } from './services/startDraft';
export type { Draft } from './types';
