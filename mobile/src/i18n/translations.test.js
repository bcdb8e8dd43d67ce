import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { ERRORS } from '@dasti/domain/errors';
import { LANGUAGES } from '@dasti/domain/languages';
import { FORMATTERS } from '@dasti/domain/locales/formatters';
import { NOTICE_KINDS } from '@dasti/domain/notices';
import { addResources, i18n } from './i18n';
import { SIGNED_IN_RESOURCES } from './signedInResources';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '../../../functions');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;
const NUKTA = '\u093C';

addResources(SIGNED_IN_RESOURCES);

function listFiles(directory, extension) {
  return readdirSync(directory, { recursive: true }).filter((name) => name.endsWith(extension));
}

function readSources(directory) {
  return listFiles(directory, '.js')
    .filter((name) => !/\.test\.js$|^(testing|node_modules|locales)\b/.test(name))
    .map((name) => ({ name, text: readFileSync(path.join(directory, name), 'utf8') }));
}

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function flattenTexts(node, prefix) {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Returns a map from 'namespace:key' to its text. */
function getTexts(language) {
  i18n.changeLanguage(language);
  const namespaces = Object.entries(i18n.getDataByLanguage(language));
  return new Map(namespaces.flatMap(([namespace, node]) => flattenTexts(node, `${namespace}:`)));
}

function getPlaceholders(text) {
  return [...new Set(findMatches(text, /{{(.+?)}}/g))].sort();
}

/** Turns the template literal `status.${code}` into a pattern for the keys that it can produce. */
function toKeyPattern(template) {
  const fixedParts = template.split(/\${.+?}/).map((part) => part.replaceAll('.', '\\.'));
  return new RegExp(`^${fixedParts.join('[\\w.]+')}$`);
}

const englishTexts = getTexts('en');
const hindiTexts = getTexts('hi');
const keys = new Set([...englishTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')));
const appSources = readSources(APP_DIRECTORY);

test('English and Hindi have the same keys', () => {
  expect([...hindiTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
});

test('no text is blank', () => {
  expect([...englishTexts, ...hindiTexts].filter(([, text]) => !text.trim())).toEqual([]);
});

test('no Hindi word is spelled both with and without a nukta', () => {
  const words = new Set(
    [...hindiTexts.values()]
      .join(' ')
      .normalize()
      .match(/[\p{L}\p{M}]+/gu),
  );
  const nuktaWords = [...words].filter((word) => word.includes(NUKTA));
  expect(nuktaWords.filter((word) => words.has(word.replaceAll(NUKTA, '')))).toEqual([]);
});

test('both languages use the same placeholders in each text', () => {
  const mismatches = [...englishTexts].filter(
    ([key, text]) =>
      `${getPlaceholders(text)}` !== `${getPlaceholders(hindiTexts.get(key) ?? text)}`,
  );
  expect(mismatches).toEqual([]);
});

test('every formatter that a placeholder names exists', () => {
  const formatterNames = findMatches([...englishTexts.values()].join(), /{{\w+, *(\w+)}}/g);
  expect(formatterNames.filter((name) => !(name in FORMATTERS))).toEqual([]);
});

test.each(LANGUAGES)('every %s locale file is loaded', (language) => {
  const directory = path.join(APP_DIRECTORY, 'locales', language);
  const fileKeys = listFiles(directory, '.json').flatMap((name) => {
    const [namespace] = name.split(/\W/);
    return flattenTexts(require(path.join(directory, name)), `${namespace}:`).map(([key]) => key);
  });
  const loadedTexts = getTexts(language);
  expect(fileKeys.filter((key) => !loadedTexts.has(key))).toEqual([]);
});

test('every error code of the server and of the app has a text', () => {
  const appCodes = appSources.flatMap(({ text }) => findMatches(text, /new AppError\('(\w+)'/g));
  const codes = [...Object.keys(ERRORS), ...appCodes];
  expect(codes.filter((code) => !keys.has(`errors:${code}`))).toEqual([]);
});

test('every kind of notice has a title and a body', () => {
  const noticeKeys = Object.keys(NOTICE_KINDS).flatMap((kind) => [`${kind}.title`, `${kind}.body`]);
  expect(noticeKeys.filter((key) => !keys.has(`notices:${key}`))).toEqual([]);
});

test('every key that the app names exists', () => {
  const missingKeys = appSources.flatMap(({ name, text }) => {
    const ownNamespaces = findMatches(text, /useTranslation\('(\w+)'/g);
    // A file without a namespace of its own is handed `t` by its caller.
    const namespaces =
      ownNamespaces.length > 0 ? ownNamespaces : Object.keys(i18n.getDataByLanguage('en'));
    const prefixes = ['', ...namespaces.map((namespace) => `${namespace}:`)];
    const exists = (key) =>
      prefixes
        .map((prefix) => toKeyPattern(prefix + key))
        .some((pattern) => [...keys].some((candidate) => pattern.test(candidate)));
    return [
      ...findMatches(text, /\bt\(\s*'([^']+)'/g),
      ...findMatches(text, /\bt\(\s*`([^`]+)`/g),
      ...findMatches(text, /(?:title|label)Key: '(\w+:[^']+)'/g),
    ]
      .filter((key) => !exists(key))
      .map((key) => `${name}: ${key}`);
  });
  expect(missingKeys).toEqual([]);
});

test('every key is used', () => {
  const serverSources = ['domain', 'src'].flatMap((name) =>
    readSources(path.join(FUNCTIONS_DIRECTORY, name)),
  );
  const sourceText = [...appSources, ...serverSources].map(({ text }) => text).join('\n');
  const literals = new Set([
    ...findMatches(sourceText, /['"]([\w.:]+)['"]/g),
    ...Object.keys(ERRORS),
  ]);
  const templates = new Set(findMatches(sourceText, /`([\w.:]+\${[^`\n]+?}(?:[\w.]|\${\w+})*)`/g));
  // Any code or cause fits these two, so their keys must appear as literals instead.
  const patterns = [...templates]
    .filter((text) => !/^(errors|fields):/.test(text))
    .map(toKeyPattern);
  const isUsed = (key) => literals.has(key) || patterns.some((pattern) => pattern.test(key));

  expect([...keys].filter((key) => !isUsed(key) && !isUsed(key.split(':')[1]))).toEqual([]);
});
