/** The top-level directories that each layer of the shipped app may import. */
const IMPORTABLE_DIRECTORIES = {
  app: ['components', 'constants', 'hooks', 'lib'],
  components: ['assets', 'components', 'constants', 'context', 'hooks', 'lib'],
  hooks: ['constants', 'context', 'hooks', 'lib'],
  context: ['lib'],
  constants: ['lib'],
  lib: ['lib', 'locales'],
  native: ['constants', 'lib', 'modules', 'native'],
};

const DEVICE_ONLY_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  'expo/fetch',
  'expo-(brightness|clipboard|crypto|file-system|haptics|keep-awake|network|screen-orientation|sharing|sqlite)',
  'react-native-(background-actions|blob-util|cloud-storage|keychain|pdf)',
];

function getImportRestrictions(layer) {
  const directories = IMPORTABLE_DIRECTORIES[layer];
  const layerRestriction = {
    regex: `^@/(?!(${directories.join('|')})(/|$))`,
    message: `${layer}/ may import only ${directories.join(', ')}.`,
  };
  const deviceRestriction = {
    regex: `^(${DEVICE_ONLY_LIBRARIES.join('|')})(/|$)`,
    message: 'Only native/ imports device-only libraries. Use a platform service.',
  };
  const reactRestriction = {
    regex: '^(react|react-native|expo)($|[-/])',
    allowTypeImports: true,
    message: 'lib/ runs without React.',
  };

  return {
    patterns: [layerRestriction, layer !== 'native' && deviceRestriction, layer === 'lib' && reactRestriction].filter(
      Boolean,
    ),
    paths: [
      {
        name: 'react-native',
        importNames: ['Alert', 'I18nManager', 'Modal', 'Switch'],
        message: "It follows the system's direction instead of the app's. Use components/ui or useLocale.",
      },
      { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
    ],
  };
}

module.exports = { getImportRestrictions, LAYERS: Object.keys(IMPORTABLE_DIRECTORIES) };
