import fs from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, extractMatches, readText } from './appProject';

const XCODE_PROJECT = 'ios/Akin.xcodeproj/project.pbxproj';
const ICON_DIRECTORY = 'ios/Akin/Images.xcassets/AppIcon.appiconset';
const LOGO_DIRECTORY = 'ios/Akin/Images.xcassets/LaunchLogo.imageset';

it.each([
  ['android/settings.gradle', 'android', /"(\.\.[^"]*)"/g],
  ['android/app/build.gradle', 'android/app', /\bfile\("([^"]+)"\)/g],
  ['ios/Podfile', 'ios', /require_relative '([^']+)'/g],
  // `pod install` creates the files in "Target Support Files".
  [
    XCODE_PROJECT,
    'ios',
    /PBXFileReference;.* path = "?(?!Target Support)([^";]+)"?; sourceTree = "<group>"/g,
  ],
  [XCODE_PROJECT, 'ios/scripts', /\$\(SRCROOT\)\/scripts\/([^"]+)/g],
  [
    XCODE_PROJECT,
    '../node_modules/react-native',
    /\$REACT_NATIVE_PATH\/([^\\]+)/g,
  ],
  [`${ICON_DIRECTORY}/Contents.json`, ICON_DIRECTORY, /"filename" ?: "(.+)"/g],
  [`${LOGO_DIRECTORY}/Contents.json`, LOGO_DIRECTORY, /"filename" ?: "(.+)"/g],
])(
  'finds every path that %s names relative to %s',
  (file, baseDirectory, pattern) => {
    const missingPaths = extractMatches(readText(file), pattern).filter(
      namedPath =>
        !fs.existsSync(path.join(APP_DIRECTORY, baseDirectory, namedPath)),
    );

    expect(missingPaths).toEqual([]);
  },
);
