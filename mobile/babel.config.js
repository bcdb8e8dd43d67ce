/** Imports that a screen's first render seldom needs. Each is evaluated on its first use. */
const LAZY_IMPORT_PATTERNS = [
  /^(@tanstack|@react-native-community|date-fns|react-native-uuid|unicode-segmenter)(\/|$)/,
  /\/(Advocate|Runner|Operator)Navigator$/,
  /\/(SignIn|Startup|Erased|Unlock)Screen$/,
  /\/(\w+Sheet|SheetPanel|AppModal|\w*CodeStep|LegalDocument|SignOutButton)$/,
  /\/(AssignedTaskView|CancelledTaskView|PaidTask|DraftRow|LoadError)$/,
  /\/(accountFiles|dateFormat\.js|fetchFile|normalizePhoto|openFile|queryClient)$/,
];

function isLazyImport(specifier) {
  return LAZY_IMPORT_PATTERNS.some((pattern) => pattern.test(specifier));
}

function isAppSource(filePath) {
  return Boolean(filePath) && !/node_modules|\.test\.js$/.test(filePath);
}

/** React Native evaluates each of its exports on first use. This gives a browser the same. */
function isReactNativeWeb(filePath) {
  return /react-native-web\/dist\/(index\.js|vendor\/react-native\/Animated\/)/.test(filePath);
}

module.exports = {
  presets: ['babel-preset-expo'],
  // Other libraries' imports stay eager, because they may depend on the order of side effects.
  overrides: [
    { test: isReactNativeWeb, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
    { test: isAppSource, presets: [['babel-preset-expo', { lazyImports: isLazyImport }]] },
  ],
  // Metro implements `import()` itself. Jest needs it compiled to `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
