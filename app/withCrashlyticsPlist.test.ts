import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import withCrashlyticsPlist from './withCrashlyticsPlist';

const projectRoot = mkdtempSync(join(tmpdir(), 'reagentry-plist-'));
afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('withCrashlyticsPlist', () => {
  it("copies the Firebase file to the iOS project's root", async () => {
    const platformProjectRoot = join(projectRoot, 'ios');
    mkdirSync(platformProjectRoot);
    writeFileSync(join(projectRoot, 'firebase.plist'), '<plist/>');
    const config = withCrashlyticsPlist({ ios: { googleServicesFile: './firebase.plist' } });

    await config.mods.ios.dangerous({
      ...config,
      modRequest: { projectRoot, platformProjectRoot },
    });

    const copyPath = join(platformProjectRoot, 'GoogleService-Info.plist');
    expect(readFileSync(copyPath, 'utf8')).toBe('<plist/>');
  });
});
