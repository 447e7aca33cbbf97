// Checks what can drift between the JavaScript and the native projects, without either SDK.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { LANGUAGES } from '@sarsarti/rules/schemas/common.js';
import { FONTS } from '@sarsarti/rules/tokens.js';
import { TEXT_ASSETS } from '../dev/brand/assets.js';

const resolvePath = (...segments) => path.join(import.meta.dirname, '..', ...segments);
const readText = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');
const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

function assertPathsExist(directory, relativePaths) {
  assert.notEqual(relativePaths.length, 0);
  for (const relativePath of relativePaths) {
    assert.ok(existsSync(resolvePath(directory, relativePath)), `${relativePath} does not exist.`);
  }
}

describe('the generated brand assets', () => {
  it('match the design tokens', () => {
    for (const [relativePath, expected] of Object.entries(TEXT_ASSETS)) {
      assert.equal(readText(relativePath), expected, `${relativePath} is stale: npm run icons`);
    }
  });
});

describe('the Android project', () => {
  it('includes the hoisted Gradle plugin', () => {
    const settings = readText('frontend/android/settings.gradle');
    assertPathsExist('frontend/android', findCaptures(settings, /includeBuild\(["'](.+?)["']\)/g));
  });

  it('refers to the hoisted packages', () => {
    const buildScript = readText('frontend/android/app/build.gradle');
    assertPathsExist('.', findCaptures(buildScript, /\$repositoryRoot\/([^"%]+)/g));
  });
});

describe('the iOS project', () => {
  const project = readText('frontend/ios/Sarsarti.xcodeproj/project.pbxproj');
  const infoPlist = readText('frontend/ios/Sarsarti/Info.plist');

  it('refers to files that exist', () => {
    assertPathsExist(
      'frontend/ios',
      findCaptures(project, /path = "?((?:\.\.|Sarsarti)\/[^";]+)/g),
    );
  });

  for (const fontName of Object.values(FONTS)) {
    it(`bundles and registers ${fontName}`, () => {
      assert.ok(project.includes(`/* ${fontName}.ttf in Resources */,`));
      assert.ok(infoPlist.includes(`<string>${fontName}.ttf</string>`));
    });
  }

  for (const language of LANGUAGES) {
    it(`explains every permission in "${language}"`, () => {
      const strings = readText(`frontend/ios/Sarsarti/${language}.lproj/InfoPlist.strings`);
      const keyPattern = /(NS\w+UsageDescription)/g;
      assert.deepEqual(findCaptures(strings, keyPattern), findCaptures(infoPlist, keyPattern));
    });
  }

  it('has an opaque 1024-pixel icon', async () => {
    const iconPath = 'frontend/ios/Sarsarti/Images.xcassets/AppIcon.appiconset/icon.png';
    const { width, hasAlpha } = await sharp(resolvePath(iconPath)).metadata();
    assert.deepEqual({ width, hasAlpha }, { width: 1024, hasAlpha: false });
  });
});
