// Checks what ships: the server build, both phone bundles and the generated native projects.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, relative, resolve } from 'node:path';
import process from 'node:process';
import { after, before, describe, it } from 'node:test';

const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '..');
const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'app');
const EXPO_CLI_PATH = join(REPOSITORY_DIRECTORY, 'node_modules/.bin/expo');
const BUILD_ENVIRONMENT = {
  ...process.env,
  API_URL: 'https://reagentry.example',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  CI: '1',
};

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'reagentry-builds-'));
after(() => rmSync(temporaryDirectory, { recursive: true }));

function runProgram(cwd, program, ...args) {
  execFileSync(program, args, { cwd, env: BUILD_ENVIRONMENT, stdio: 'pipe' });
}

/** Lists the sources named by every source map under `directory`. */
function listBundledSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => JSON.parse(readFileSync(join(directory, path), 'utf8')).sources);
}

function findDevelopmentSources(sources) {
  const developmentPattern = /^\/?(dev|e2e|bench)\/|\.test\.|\/test\//;
  return sources.filter((path) => !path.includes('node_modules') && developmentPattern.test(path));
}

describe('the server build', () => {
  it('holds nothing from dev/', () => {
    runProgram(REPOSITORY_DIRECTORY, 'npm', 'run', 'build');
    const outputDirectory = join(REPOSITORY_DIRECTORY, 'server/dist');
    const sources = listBundledSources(outputDirectory).map((path) =>
      relative(REPOSITORY_DIRECTORY, resolve(outputDirectory, path)),
    );

    assert.ok(sources.includes('server/src/main.ts'));
    assert.deepEqual(findDevelopmentSources(sources), []);
  });
});

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    it('holds nothing from dev/', () => {
      const outputDirectory = join(temporaryDirectory, `${platform}-bundle`);
      // The Hermes compiler has no Linux build for Arm.
      const bytecodeFlags = process.arch === 'x64' ? [] : ['--no-bytecode'];
      const flags = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory];
      runProgram(APP_DIRECTORY, EXPO_CLI_PATH, 'export', ...bytecodeFlags, ...flags);
      const sources = listBundledSources(outputDirectory);

      assert.ok(sources.includes('/app/index.ts'));
      assert.deepEqual(findDevelopmentSources(sources), []);
    });
  });
}

describe('the native projects', () => {
  let infoPlist;
  let androidManifest;

  before(() => {
    // Prebuild rewrites package.json, so it runs in a copy.
    const appCopy = join(temporaryDirectory, 'app');
    const filter = (path) => !['ios', 'android'].includes(basename(path));
    cpSync(APP_DIRECTORY, appCopy, { recursive: true, filter });
    symlinkSync(
      join(REPOSITORY_DIRECTORY, 'node_modules'),
      join(temporaryDirectory, 'node_modules'),
    );
    runProgram(appCopy, EXPO_CLI_PATH, 'prebuild', '--no-install');
    infoPlist = readFileSync(join(appCopy, 'ios/Reagentry/Info.plist'), 'utf8');
    androidManifest = readFileSync(
      join(appCopy, 'android/app/src/main/AndroidManifest.xml'),
      'utf8',
    );
  });

  it('say why the camera is needed', () => {
    assert.match(infoPlist, /NSCameraUsageDescription<\/key>\s*<string>Reagentry [^<]*barcodes/);
    assert.match(androidManifest, /"android\.permission\.CAMERA"\s*\/>/);
  });

  it('ask for no microphone or background audio', () => {
    assert.doesNotMatch(infoPlist, /NSMicrophoneUsageDescription|UIBackgroundModes/);
    assert.match(androidManifest, /"android\.permission\.RECORD_AUDIO" tools:node="remove"/);
  });

  it('allow no cleartext traffic', () => {
    assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    assert.match(infoPlist, /NSAllowsLocalNetworking<\/key>\s*<false\/>/);
    assert.match(androidManifest, /android:usesCleartextTraffic="false"/);
  });
});
