import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { readProjectJson, resolveFromRoot } from '../../dev/stack/paths.js';

const PLUGIN_PATH = './plugins/withAccountFilesBackupExclusion';
const withBackupExclusion = createRequire(resolveFromRoot('mobile/app.json'))(PLUGIN_PATH);

/** The AppDelegate from which `expo prebuild` starts. */
const templateSource = execFileSync(
  'tar',
  [
    'xzOf',
    resolveFromRoot('node_modules/expo/template.tgz'),
    'package/ios/HelloWorld/AppDelegate.swift',
  ],
  { encoding: 'utf8' },
);

async function applyPlugin(contents) {
  const { mods } = withBackupExclusion({});
  const { modResults } = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

test('the app uses the plugin', () => {
  expect(readProjectJson('mobile/app.json').expo.plugins).toContain(PLUGIN_PATH);
});

test('the launch handler excludes accountFiles from backups before it starts JavaScript', async () => {
  expect(await applyPlugin(templateSource)).toMatch(
    /didFinishLaunchingWithOptions.*"accountFiles".*isExcludedFromBackup = true.*startReactNative/s,
  );
});

test('a second prebuild changes nothing', async () => {
  const source = await applyPlugin(templateSource);
  expect(await applyPlugin(source)).toBe(source);
});

test('an AppDelegate without the anchor fails the prebuild', async () => {
  await expect(applyPlugin('class AppDelegate {}')).rejects.toMatchObject({ code: 'ERR_NO_MATCH' });
});
