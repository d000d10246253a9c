import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import plist from 'plist';
import xcode from 'xcode';

import { APP_DIRECTORY, extractMatches, readText } from './appProject';

const project = xcode
  .project(path.join(APP_DIRECTORY, 'ios/Akin.xcodeproj/project.pbxproj'))
  .parseSync();

/** Returns the names of the files in a build phase. */
function listFileNames(buildPhase) {
  return buildPhase.files.map(({ value: buildFileId }) => {
    const { fileRef } = project.pbxBuildFileSection()[buildFileId];
    return project.pbxFileReferenceSection()[fileRef].name;
  });
}

it('compiles every source file', () => {
  const sourceFileNames = fs
    .readdirSync(path.join(APP_DIRECTORY, 'ios/Akin'), { recursive: true })
    .filter(filePath => /\.(swift|mm)$/.test(filePath))
    .map(filePath => path.basename(filePath));

  expect(listFileNames(project.pbxSourcesBuildPhaseObj()).sort()).toEqual(
    sourceFileNames.sort(),
  );
});

it('exposes every Swift method that BillingModule.mm calls', () => {
  const calledNames = extractMatches(
    readText('ios/Akin/Billing/BillingModule.mm'),
    /\[_billing (\w+)/g,
  );
  const exposedNames = extractMatches(
    readText('ios/Akin/Billing/StoreKitBilling.swift'),
    /@objc public func (\w+)/g,
  );

  expect(exposedNames.sort()).toEqual(calledNames.sort());
});

it('copies the fonts and the privacy manifest into the app', () => {
  expect(listFileNames(project.pbxResourcesBuildPhaseObj())).toEqual(
    expect.arrayContaining(['fonts', 'PrivacyInfo.xcprivacy']),
  );
});

it('registers every font in Info.plist', () => {
  const expectedPaths = fs
    .readdirSync(path.join(APP_DIRECTORY, 'assets/fonts'))
    .map(fileName => `fonts/${fileName}`);

  expect(plist.parse(readText('ios/Akin/Info.plist')).UIAppFonts).toEqual(
    expectedPaths,
  );
});

it('starts the component that index.js registers', () => {
  const { name } = JSON.parse(readText('app.json'));

  expect(readText('ios/Akin/AppDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
});

it.each(['', 'http://api.example.com', 'https://api.example.com/'])(
  'fails a release build when AKIN_API_URL is "%s"',
  apiUrl => {
    const result = spawnSync('/bin/sh', ['ios/scripts/enforce-https.sh'], {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
      env: { CONFIGURATION: 'Release', AKIN_API_URL: apiUrl },
    });

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('must be an https:// URL'),
    });
  },
);
