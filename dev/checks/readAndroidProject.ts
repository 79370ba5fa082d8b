import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';

import { runAutolinking } from './expoCli';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const autolinkingSchema = z.object({
  modules: z.array(
    z.object({
      packageName: z.string(),
      projects: z
        .array(
          z.object({
            sourceDir: z.string(),
            modules: z.array(z.object({ classifier: z.string() })),
            packages: z.array(z.string()),
          }),
        )
        .default([]),
    }),
  ),
});

const reactNativeConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.object({ sourceDir: z.string() }) }) }),
  ),
});

interface AndroidProject {
  manifest: AndroidManifest;
  /** Without the `android.permission.` prefix. Excludes those that Maven dependencies add. */
  releasePermissions: string[];
  debugPermissions: string[];
  linkedPackageNames: string[];
  linkedClassNames: string[];
  applicationId: string | undefined;
  versionCode: number;
  mainActivitySource: string;
  /** The app's own `res/values` files, concatenated. */
  valuesXml: string;
}

/** Applies the manifest merger's rule: the union of the permissions, less the removed ones. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

function readManifests(moduleDirectories: string[]): Promise<AndroidManifest[]> {
  const manifestPaths = moduleDirectories
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

async function readDirectoryText(directory: string): Promise<string> {
  const fileNames = await readdir(directory);
  const texts = fileNames.map((fileName) => readFile(path.join(directory, fileName), 'utf8'));
  return (await Promise.all(texts)).join('\n');
}

export async function readAndroidProject(projectDirectory: string): Promise<AndroidProject> {
  const { modules } = autolinkingSchema.parse(
    await runAutolinking(projectDirectory, 'resolve', 'android'),
  );
  const { dependencies } = reactNativeConfigSchema.parse(
    await runAutolinking(projectDirectory, 'react-native-config', 'android'),
  );
  const expoProjects = modules.flatMap(({ projects }) => projects);
  const libraryManifests = await readManifests([
    ...expoProjects.map(({ sourceDir }) => sourceDir),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ]);

  const appDirectory = path.join(projectDirectory, 'android/app');
  const { readAndroidManifestAsync } = AndroidConfig.Manifest;
  const manifest = await readAndroidManifestAsync(`${appDirectory}/src/main/AndroidManifest.xml`);
  const debugManifest = await readAndroidManifestAsync(
    `${appDirectory}/src/debug/AndroidManifest.xml`,
  );
  const buildGradle = await readFile(`${appDirectory}/build.gradle`, 'utf8');
  const packageNames = [
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies),
  ];

  return {
    manifest,
    releasePermissions: mergePermissions([manifest, ...libraryManifests]),
    debugPermissions: mergePermissions([debugManifest]),
    linkedPackageNames: [...new Set(packageNames)].sort(),
    linkedClassNames: expoProjects.flatMap((project) => [
      ...project.modules.map(({ classifier }) => classifier),
      ...project.packages,
    ]),
    applicationId: /applicationId '(.+)'/.exec(buildGradle)?.[1],
    versionCode: Number(/versionCode (\d+)/.exec(buildGradle)?.[1]),
    mainActivitySource: await readFile(
      `${appDirectory}/src/main/java/app/furrow/mobile/MainActivity.kt`,
      'utf8',
    ),
    valuesXml: await readDirectoryText(`${appDirectory}/src/main/res/values`),
  };
}
