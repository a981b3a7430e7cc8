import annotations from './annotations.json';
import catalog from './catalog.json';
import common from './common.json';
import downloads from './downloads.json';
import reader from './reader.json';
import search from './search.json';
import settings from './settings.json';
import sync from './sync.json';

export default { annotations, catalog, common, downloads, reader, search, settings, sync };
