import { transformSync } from 'esbuild';

/** knip's parser rejects JSX in a `.js` file, and then misses that file's lazy imports. */
function compileJsx(source, filePath) {
  if (!/\/(mobile|dev\/app)\//.test(filePath)) return source;
  return transformSync(source, { loader: 'jsx', jsx: 'automatic' }).code;
}

export default {
  compilers: { js: compileJsx },
  workspaces: {
    '.': {
      entry: ['dev/renderBrandAssets.js', 'dev/stand-ins/devPage/main.js'],
    },
    // Its Expo plugins are those of the mobile workspace, and are checked there.
    'dev/app': { entry: ['*.web.js', '*.config.js'], expo: false },
    // The Functions emulator requires it in the entry's own package.json.
    'dev/functions': { ignoreDependencies: ['firebase-functions'] },
    // The font packages are resolved by computed names.
    functions: {
      entry: ['index.js', 'scripts/grantOperator.js'],
      ignoreDependencies: [/^@expo-google-fonts\//],
    },
    'functions/domain': { includeEntryExports: true },
    // expo-font and expo-linking need these native modules, which the app never imports.
    mobile: { entry: ['src/**/*.web.js'], ignoreDependencies: ['expo-asset', 'expo-constants'] },
  },
};
