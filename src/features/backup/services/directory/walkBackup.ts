import type { ExternalEntry, ExternalStorage } from '../../externalStorage';
import { listBackupEntries, type Listing } from './listEntries';

// The app writes two levels. People may sort memories into directories of their own.
const MAX_DEPTH = 5;

export interface VisitedDirectory extends Listing {
  uri: string;
  parentUri: string;
  /** The listed names from the root down, joined by slashes. */
  listedPath: string;
}

interface Visitor {
  shouldVisit?: (directory: ExternalEntry) => boolean;
  visitDirectory: (directory: VisitedDirectory) => Promise<void>;
}

/** Visits the directories below `rootUri`, one at a time. */
export async function walkBackup(
  storage: ExternalStorage,
  rootUri: string,
  visitor: Visitor,
): Promise<void> {
  async function visitChildren(
    uri: string,
    children: ExternalEntry[],
    parentNames: string[],
  ): Promise<void> {
    if (parentNames.length === MAX_DEPTH) return;
    for (const child of children) {
      if (visitor.shouldVisit?.(child) === false) continue;
      const names = [...parentNames, child.name];
      const listing = await listBackupEntries(storage, child.uri);
      await visitor.visitDirectory({
        ...listing,
        uri: child.uri,
        parentUri: uri,
        listedPath: names.join('/'),
      });
      await visitChildren(child.uri, listing.directories, names);
    }
  }

  const { directories } = await listBackupEntries(storage, rootUri);
  await visitChildren(rootUri, directories, []);
}
