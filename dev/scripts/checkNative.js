/** Checks everything about the phone builds that needs neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'native');
const PLATFORMS = ['ios', 'android'];
const EXCLUDED_SOURCE =
  /^(dev|test|node_modules\/react-native-web)\/|\.test\.js$/;

const HERMESC = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const runCommand = (command, args) =>
  execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });

const runReactNative = (...args) =>
  runCommand(process.execPath, [require.resolve('react-native/cli'), ...args]);

const readFile = (...segments) =>
  fs.readFileSync(path.resolve(ROOT_DIRECTORY, ...segments), 'utf8');

const formatFileSize = file =>
  `${(fs.statSync(file).size / 1e6).toFixed(1)} MB`;

const checkReleaseBundle = platform => {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodeFile = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in Xcode and Gradle: hermesc optimises the bundle itself.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${bundleFile}.map`,
  );

  const sources = JSON.parse(readFile(`${bundleFile}.map`)).sources.map(file =>
    path.relative(ROOT_DIRECTORY, file).replaceAll(path.sep, '/'),
  );
  assert(sources.includes('App.js'), `${platform} source map lacks App.js`);
  const excludedSources = sources.filter(file => EXCLUDED_SOURCE.test(file));
  assert(
    excludedSources.length === 0,
    `${platform} release bundle contains ${excludedSources.join(', ')}`,
  );

  runCommand(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/ or test/; ${formatFileSize(bytecodeFile)} of Hermes bytecode`,
  );
};

const checkAutolinking = () => {
  const { project, dependencies } = JSON.parse(runReactNative('config'));
  for (const platform of PLATFORMS) {
    assert(
      project[platform],
      `react-native config found no ${platform} project`,
    );
    for (const { name, platforms } of Object.values(dependencies)) {
      assert(platforms[platform], `${name} does not link on ${platform}`);
    }
  }
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries`);
};

/** Generates the bindings of specs/ and checks that both card readers implement each method. */
const checkCodegen = () => {
  const directory = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNative('codegen', '--platform=all', `--outputPath=${directory}`);
  const generatedFiles = fs.readdirSync(directory, { recursive: true });
  const readGeneratedFile = name =>
    readFile(
      directory,
      generatedFiles.find(file => path.basename(file) === name),
    );

  const methodNames = Array.from(
    readGeneratedFile('NativeCardReaderSpec.java').matchAll(
      /abstract void (\w+)/g,
    ),
    match => match[1],
  );
  assert(methodNames.length > 0, 'NativeCardReaderSpec.java has no methods');
  const kotlinSource = readFile(
    'android/app/src/main/java/com/tallyvan/app/cardreader/CardReaderModule.kt',
  );
  const objectiveCSource = readFile(
    'ios/Tallyvan/CardReader/RCTNativeCardReader.mm',
  );
  for (const name of methodNames) {
    assert(
      kotlinSource.includes(`override fun ${name}(`),
      `CardReaderModule.kt does not implement ${name}`,
    );
    assert(
      objectiveCSource.includes(`- (void)${name}:`),
      `RCTNativeCardReader.mm does not implement ${name}`,
    );
  }
  assert(
    readGeneratedFile('RCTModuleProviders.mm').includes('RCTNativeCardReader'),
    'codegenConfig does not register RCTNativeCardReader',
  );
  console.log(`codegen: ${methodNames.length} card reader methods`);
};

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkReleaseBundle);
