const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const LAYERS = ['components', 'hooks', 'store', 'theme', 'i18n', 'services', 'db', 'platform', 'domain'];
const mayImport = (target, allowed) => ({
  target,
  from: LAYERS.filter((layer) => !allowed.includes(layer)).map((layer) => `./src/${layer}`),
});
const SCREEN_LAYERS = ['components', 'hooks', 'services', 'store', 'theme', 'i18n', 'domain'];

const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'formatToParts' },
].map((rule) => ({ ...rule, message: 'Hermes lacks this.' }));

const localDateGetters = ['getFullYear', 'getMonth', 'getDate', 'getDay', 'getHours', 'getMinutes'].map((property) => ({
  property,
  message: 'Date keeps a stale zone on phones: use src/domain/zones.js.',
}));

module.exports = [
  { ignores: ['dist/', 'test-results/', '.expo/'] },
  ...expo,
  { rules: { 'import/named': 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['app/**', 'src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            mayImport('./app', SCREEN_LAYERS),
            mayImport('./src/components', SCREEN_LAYERS),
            mayImport('./src/hooks', ['hooks', 'services', 'store', 'platform', 'i18n', 'domain']),
            mayImport('./src/services', ['services', 'db', 'domain']),
            ...['db', 'platform', 'store', 'i18n', 'domain'].map((layer) =>
              mayImport(`./src/${layer}`, [layer, 'domain']),
            ),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...missingInHermes,
        ...localDateGetters,
        { object: 'StyleSheet', property: 'absoluteFillObject', message: 'React Native lacks this.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
          message: 'Hermes lacks iterator helpers: spread into an array first.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Silent on web: use ask().' },
        { name: '@expo/vector-icons', message: 'Bundles every icon font: use Icon.' },
      ],
    },
  },
  { files: ['*.js', 'tests/**', 'bench/**', 'scripts/**', 'plugins/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
];
