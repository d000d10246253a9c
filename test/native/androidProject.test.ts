import fs from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, extractMatches, readText } from './appProject';

const MAIN_DIRECTORY = path.join(APP_DIRECTORY, 'android/app/src/main');

/** Returns the resources that an XML file in res/ defines, each as `type/name`. */
function listResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.basename(filePath, '.xml')}`];
  }
  return extractMatches(readText(filePath), /<(\w+ name="\w+)"/g).map(match =>
    match.replace(' name="', '/'),
  );
}

it('defines every resource that its XML files refer to', () => {
  const xmlPaths = fs
    .readdirSync(MAIN_DIRECTORY, { recursive: true })
    .filter(fileName => fileName.endsWith('.xml'))
    .map(fileName => path.join(MAIN_DIRECTORY, fileName));
  const references = extractMatches(
    xmlPaths.map(xmlPath => readText(xmlPath)).join(),
    /@(\w+\/\w+)/g,
  );

  expect(xmlPaths.flatMap(listResources)).toEqual(
    expect.arrayContaining(references),
  );
});

it('starts the component that index.js registers', () => {
  const { name } = JSON.parse(readText('app.json'));

  expect(
    readText(`${MAIN_DIRECTORY}/java/com/akin/app/MainActivity.kt`),
  ).toContain(`COMPONENT_NAME = "${name}"`);
});

it('uses a launch mode that keeps the payment sheet open in the background', () => {
  expect(readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`)).toContain(
    'android:launchMode="singleTop"',
  );
});
