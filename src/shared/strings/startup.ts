export const startupStrings = {
  nothingDeleted: 'Nothing has been deleted, so please keep the app installed.',
  newerVersion:
    'This archive was saved by a newer version of Keepsake Archive. Update the app to open it.',
};
