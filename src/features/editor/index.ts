export { DraftGuard } from './components/DraftGuard';
export { DraftNotice } from './components/DraftNotice';
export { DraftsProvider } from './components/DraftsProvider';
export { PhotoChooser } from './components/library/PhotoChooser';
export { DetailPickers } from './components/pickers/DetailPickers';
export { useDraftServices } from './DraftServicesContext';
export { useAddImages } from './hooks/useAddImages';
export { useChooseSource } from './hooks/useChooseSource';
export { useEditMemory } from './hooks/useEditMemory';
export { useLeaveDraft } from './hooks/useLeaveDraft';
export { useRecentPeople } from './hooks/useRecentPeople';
export { DetailsScreen } from './screens/DetailsScreen';
export { LibraryScreen } from './screens/LibraryScreen';
export { SourceScreen } from './screens/SourceScreen';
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
export type { Draft, PickerField } from './types';
