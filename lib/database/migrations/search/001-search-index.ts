export const SEARCH_INDEX_MIGRATION = ``;
