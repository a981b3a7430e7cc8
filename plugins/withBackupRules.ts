import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';

/**
 * `files/library/` holds the PDFs and the library database, which can be fetched again and would exceed Android's
 * 25 MB backup quota. Rules without an `include` keep everything else, such as the user database and the settings.
 */
const EXCLUDE_LIBRARY = { exclude: { $: { domain: 'file', path: 'library/' } } };

/** By resource name. Android 11 and earlier read the first, and later versions the second. */
const RULE_FILES = {
  backup_rules: { 'full-backup-content': EXCLUDE_LIBRARY },
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': EXCLUDE_LIBRARY, 'device-transfer': EXCLUDE_LIBRARY },
  },
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(RULE_FILES)) {
        await XML.writeXMLAsync({ path: path.join(directory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);

const withRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/** Keeps the library directory out of Android backups and device transfers. */
const withBackupRules: ConfigPlugin = (config) => withRuleFiles(withRuleReferences(config));

export default withBackupRules;
