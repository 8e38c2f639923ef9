const PUBLISHED_AS_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase',
  'lucide-react-native',
  'react-error-boundary',
  'quran-meta',
];

// The screens as each phone's preset resolves them. Everything else runs under vitest.
const underPreset = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/.local', '<rootDir>/functions/dist'],
  // It exports only an `import` condition, which Jest does not ask for.
  moduleNameMapper: { '^quran-meta/hafs$': '<rootDir>/node_modules/quran-meta/dist/hafs.js' },
  setupFiles: ['<rootDir>/test/native/phone.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_AS_MODULES.join('|')})`],
});

// Expo's own fetch is native code. Node's takes its place, so the screens talk to the real emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = { testTimeout: 180_000, projects: ['android', 'ios'].map(underPreset) };
