const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** The directories of src/ that each one may not import. Imports run downward. */
const forbiddenImportsByLayer = {
  features: [],
  sync: ['features', 'ui'],
  store: ['features', 'ui', 'sync'],
  ui: ['features', 'sync', 'store', 'api', 'services'],
  api: ['features', 'ui', 'sync', 'store'],
  services: ['features', 'ui', 'sync', 'store'],
  domain: ['features', 'ui', 'sync', 'store', 'services'],
};

const layersWithoutReact = ['sync', 'api', 'domain'];
const testFiles = ['**/*.test.{ts,tsx}', 'src/testing/**'];

const productionPatterns = [
  {
    group: ['**/dev/**', '@/testing/**'],
    message: 'Production code imports neither dev/ nor test support.',
  },
  {
    regex: '^(lucide-react-native|@expo-google-fonts/[^/]+)$',
    allowTypeImports: true,
    message: 'Import one icon or font weight; the package index bundles them all.',
  },
];

function createLayerConfig([layer, forbiddenLayers]) {
  const patterns = forbiddenLayers.map((name) => ({
    regex: `^(@|\\.\\.)/${name}/`,
    message: `${layer} may not import ${name}.`,
  }));
  const paths = layersWithoutReact.includes(layer) ? ['react', 'react-native', 'react-redux'] : [];
  if (layer === 'features') {
    paths.push({
      name: 'react-native',
      importNames: ['Alert', 'Button', 'Text'],
      message: 'Use the component in @/ui.',
    });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { paths, patterns: [...productionPatterns, ...patterns] }],
    },
  };
}

module.exports = [
  ...expoConfig,
  { ignores: ['**/dist/**', '**/.expo/**', '**/*.generated.ts'] },
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000', '^node:', '^@?\\w', '^@/', '^\\.']] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // tsc makes these checks, in a fraction of the time.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: testFiles,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { patterns: productionPatterns }],
    },
  },
  ...Object.entries(forbiddenImportsByLayer).map(createLayerConfig),
];
