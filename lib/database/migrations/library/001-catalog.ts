export const CATALOG_MIGRATION = ``;
