import {
  extractMatches,
  readText,
  runNodeScript,
  useTemporaryDirectory,
} from './appProject';

const outputDirectory = useTemporaryDirectory();
const IOS_DIRECTORY = `${outputDirectory}/build/generated/ios/ReactCodegen`;
const JAVA_DIRECTORY = `${outputDirectory}/android/app/build/generated/source/codegen/java`;

/** Returns the void instance methods of Objective-C source, each on one line. */
function extractObjectiveCSignatures(source) {
  return extractMatches(source, /^- \(void\)([^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

/** Converts `name(Type parameter)` to `name(parameter:Type)`. */
function convertJavaSignature(signature) {
  return signature
    .replaceAll('boolean', 'Boolean')
    .replace(/(\w+) (\w+)/g, '$2:$1')
    .replaceAll(' ', '');
}

beforeAll(() =>
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]),
);

it('registers BillingModule on iOS', () => {
  expect(readText(`${IOS_DIRECTORY}/RCTModuleProviders.mm`)).toContain(
    '@"Billing": @"BillingModule"',
  );
});

it('generates a protocol that BillingModule.mm implements', () => {
  const header = readText(`${IOS_DIRECTORY}/AkinSpecs/AkinSpecs.h`);
  const [protocol] = extractMatches(
    header,
    /@protocol NativeBillingSpec(.*?)@end/gs,
  );
  const implementation = readText('ios/Akin/Billing/BillingModule.mm');

  expect(extractObjectiveCSignatures(implementation)).toEqual(
    expect.arrayContaining(extractObjectiveCSignatures(protocol)),
  );
});

it('generates a class that BillingModule.kt implements', () => {
  const abstractSignatures = extractMatches(
    readText(
      `${JAVA_DIRECTORY}/com/facebook/fbreact/specs/NativeBillingSpec.java`,
    ),
    /abstract void (.+);/g,
  ).map(convertJavaSignature);
  const overrideSignatures = extractMatches(
    readText('android/app/src/main/java/com/akin/app/billing/BillingModule.kt'),
    /override fun (\w+\([^)]*\))/g,
  ).map(signature => signature.replace(/\s/g, '').replace(',)', ')'));

  expect(overrideSignatures).toEqual(
    expect.arrayContaining(abstractSignatures),
  );
});
