import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import { checkAndroidManifests } from './androidManifests';
import { checkIosPrivacy } from './iosPrivacy';
import { runPackageExecutable } from './runPackageExecutable';

const PREBUILD_INPUT_PATHS = ['app.json', 'package.json', 'assets/icons', 'modules', 'plugins'];

function generateNativeProjects(projectDirectory: string, outputDirectory: string): void {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(path.join(projectDirectory, inputPath), path.join(outputDirectory, inputPath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(projectDirectory, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runPackageExecutable(['expo', 'prebuild', '--no-install'], outputDirectory);
}

function readManifest(outputDirectory: string, sourceSet: string): Promise<AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(outputDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
}

/** Runs `expo prebuild` in a temporary directory, because it rewrites package.json. */
export async function checkPrebuild(projectDirectory: string): Promise<string[]> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'undertone-prebuild-'));
  try {
    generateNativeProjects(projectDirectory, outputDirectory);
    const androidViolations = checkAndroidManifests({
      main: await readManifest(outputDirectory, 'main'),
      debug: await readManifest(outputDirectory, 'debug'),
      release: await readManifest(outputDirectory, 'release'),
    });
    return [...androidViolations, ...checkIosPrivacy(path.join(outputDirectory, 'ios/Undertone'))];
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
