import fs from 'node:fs';
import path from 'node:path';

import {
  extractMatches,
  readText,
  REPOSITORY_ROOT,
  runNodeScript,
} from './appProject';

const NATIVE_PACKAGE_NAMES = Object.keys(
  JSON.parse(readText('package.json')).dependencies,
).filter(name =>
  fs.existsSync(path.join(REPOSITORY_ROOT, 'node_modules', name, 'android')),
);

let config;

beforeAll(async () => {
  config = JSON.parse(await runNodeScript('react-native/cli.js', ['config']));
});

it('finds both projects', () => {
  expect(config.project).toMatchObject({
    android: { packageName: 'com.akin.app', mainActivity: '.MainActivity' },
    ios: { xcodeProject: { name: expect.stringMatching(/^Akin\./) } },
  });
});

it.each(NATIVE_PACKAGE_NAMES)('links %s on both platforms', name => {
  expect(config.dependencies[name].platforms).toMatchObject({
    android: { sourceDir: expect.any(String) },
    ios: { podspecPath: expect.any(String) },
  });
});

it('removes the Android permissions that only libraries declare', () => {
  const appManifest = readText('android/app/src/main/AndroidManifest.xml');
  const libraryManifests = Object.values(config.dependencies)
    .flatMap(({ platforms }) => [
      `${platforms.android.sourceDir}/src/main/AndroidManifest.xml`,
      `${platforms.android.sourceDir}/src/main/AndroidManifestNew.xml`,
    ])
    .filter(manifestPath => fs.existsSync(manifestPath))
    .map(manifestPath => readText(manifestPath));

  const declared = extractMatches(
    [appManifest, ...libraryManifests].join(),
    /android\.permission\.(\w+)/g,
  );
  const removed = extractMatches(appManifest, /(\w+)" tools:node="remove"/g);

  expect(new Set(declared.filter(name => !removed.includes(name)))).toEqual(
    new Set(['ACCESS_NETWORK_STATE', 'INTERNET', 'RECORD_AUDIO']),
  );
});

it('pins the native ONNX Runtime to the version of its binding', () => {
  const { root, platforms } = config.dependencies['onnxruntime-react-native'];
  const { version } = JSON.parse(readText(`${root}/package.json`));

  expect(readText(`${root}/android/build.gradle`)).toContain(
    `onnxruntime-android:${version}@aar`,
  );
  expect(readText(platforms.ios.podspecPath)).toContain(
    `"onnxruntime-c", "${version}"`,
  );
});
