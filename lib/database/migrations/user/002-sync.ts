export const SYNC_MIGRATION = ``;
