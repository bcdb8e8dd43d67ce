import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Scripts with a Noto Sans family of their own. The base family has Latin, Devanagari and ₹. */
const EXTRA_SCRIPTS = [
  'Arabic',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
];
const SCRIPT_PATTERNS = ['Devanagari', ...EXTRA_SCRIPTS].map((script) => ({
  script,
  pattern: new RegExp(`\\p{Script=${script}}`, 'u'),
}));

/** A line can break between runs, so closing punctuation stays with the run before it. */
const RUN_CONTINUATION_PATTERN = /[ ,.;:?!।\p{Script=Inherited}]/u;

/** None of the fonts has emoji, which would be drawn as empty boxes. */
const EMOJI_PATTERN = /\p{RGI_Emoji}/gv;

function getScript(character) {
  return SCRIPT_PATTERNS.find(({ pattern }) => pattern.test(character))?.script ?? 'Latin';
}

/** Returns `{ script, text }` runs. PDFKit shapes a word by its first script, so they are drawn apart. */
export function splitScriptRuns(text) {
  const runs = [];
  for (const character of text.replace(EMOJI_PATTERN, '')) {
    const lastRun = runs.at(-1);
    const script = getScript(character);
    if (lastRun && (script === lastRun.script || RUN_CONTINUATION_PATTERN.test(character))) {
      lastRun.text += character;
    } else {
      runs.push({ script, text: character });
    }
  }
  return runs;
}

export function getFontPath({ script = 'Latin', isBold = false } = {}) {
  const family = EXTRA_SCRIPTS.includes(script) ? script : '';
  const packageName = family ? `noto-sans-${family.toLowerCase()}` : 'noto-sans';
  const weight = isBold ? '700Bold' : '400Regular';
  return require.resolve(
    `@expo-google-fonts/${packageName}/${weight}/NotoSans${family}_${weight}.ttf`,
  );
}
