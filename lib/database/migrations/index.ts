import type { DatabaseName } from '../sqlConnection';
import { CATALOG_MIGRATION } from './library/001-catalog';
import { DOWNLOADS_MIGRATION } from './library/002-downloads';
import { SEARCH_INDEX_MIGRATION } from './search/001-search-index';
import { USER_RECORDS_MIGRATION } from './user/001-user-records';
import { SYNC_MIGRATION } from './user/002-sync';

/** Append only: a migration's position is the `user_version` that it produces. */
export const MIGRATIONS: Record<DatabaseName, readonly string[]> = {
  user: [USER_RECORDS_MIGRATION, SYNC_MIGRATION],
  library: [CATALOG_MIGRATION, DOWNLOADS_MIGRATION],
  search: [SEARCH_INDEX_MIGRATION],
};
