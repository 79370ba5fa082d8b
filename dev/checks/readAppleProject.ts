import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { z } from 'zod';

import { runAutolinking } from './expoCli';

const plistSchema = z.record(z.string(), z.unknown());
type Plist = z.infer<typeof plistSchema>;

const autolinkingSchema = z.object({
  modules: z.array(z.looseObject({ packageName: z.string() })),
});

interface AppleProject {
  phoneInfo: Plist;
  privacyManifest: Plist;
  watchInfo: Plist;
  xcodeProject: string;
  hasWatchIcon: boolean;
  modulesByName: Record<string, unknown>;
}

async function readPlist(filePath: string): Promise<Plist> {
  return plistSchema.parse(plist.parse(await readFile(filePath, 'utf8')));
}

export async function readAppleProject(projectDirectory: string): Promise<AppleProject> {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const watchDirectory = path.join(projectDirectory, 'targets/watch');
  const { modules } = autolinkingSchema.parse(
    await runAutolinking(projectDirectory, 'resolve', 'apple'),
  );

  return {
    phoneInfo: await readPlist(`${iosDirectory}/Furrow/Info.plist`),
    privacyManifest: await readPlist(`${iosDirectory}/Furrow/PrivacyInfo.xcprivacy`),
    watchInfo: await readPlist(`${watchDirectory}/Info.plist`),
    xcodeProject: await readFile(`${iosDirectory}/Furrow.xcodeproj/project.pbxproj`, 'utf8'),
    hasWatchIcon: existsSync(`${watchDirectory}/Assets.xcassets/AppIcon.appiconset/Contents.json`),
    modulesByName: Object.fromEntries(modules.map((module) => [module.packageName, module])),
  };
}
