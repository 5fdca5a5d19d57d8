import { ARCHIVE_TABLES } from './version1/archiveTables';
import { BACKUP_TABLES } from './version1/backupTables';
import { SEARCH_TABLES } from './version1/searchTables';
import { SYNC_TABLES } from './version1/syncTables';

/** The script at index N takes `user_version` from N to N + 1. Never edit a released script. */
export const MIGRATIONS: string[] = [
  [ARCHIVE_TABLES, SEARCH_TABLES, SYNC_TABLES, BACKUP_TABLES].join('\n'),
];
