export type PhotoAccess = 'all' | 'limited' | 'denied';

export interface PickedPhoto {
  uri: string;
  fileName: string | null;
  /** True for a copy made for this app, which may be moved. Any other file must be copied. */
  isTemporary: boolean;
}

export interface PermittedPhoto {
  id: string;
  previewUri: string;
}

/** The photos that the user has shared with the app under limited access. */
export interface LimitedPhotoLibrary {
  /** Lists the newest photos first. */
  listPhotos(offset: number, limit: number): Promise<PermittedPhoto[]>;
  loadPhoto(id: string): Promise<PickedPhoto>;
  /** Resolves when the system dialog appears. `subscribe` reports the result. */
  selectMorePhotos(): Promise<void>;
  subscribe(onChange: () => void): () => void;
}

export type PhotoAccessResult =
  { access: Exclude<PhotoAccess, 'limited'> } | { access: 'limited'; library: LimitedPhotoLibrary };

export interface PhotoLibrary {
  /** Prompts only while the user has not decided, so it is safe to call again on foreground. */
  requestAccess(): Promise<PhotoAccessResult>;
  /**
   * Opens the system picker; `selectionLimit` must be at least 1. Resolves empty on cancel.
   * Some pickers return more than `selectionLimit` photos.
   */
  pickPhotos(selectionLimit: number): Promise<PickedPhoto[]>;
  /** Returns, once, a selection that finished after Android destroyed the app's activity. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
}
