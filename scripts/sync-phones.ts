// `npm run sync [android] [ios]`: builds the app for a server and copies it into the native projects.
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildApp } from './build-app.ts';
import { type PhoneSettings, readPhoneSettings } from './phone-settings.ts';
import { ROOT, runTool } from './run-tool.ts';

const PROJECTS = {
  android: {
    firebaseFile: 'android/app/google-services.json',
    settingsFile: 'android/app/server.properties',
  },
  ios: {
    firebaseFile: 'ios/App/App/Firebase/GoogleService-Info.plist',
    settingsFile: 'ios/server.xcconfig',
  },
};
type Platform = keyof typeof PROJECTS;

function platformNamed(name: string): Platform {
  if (!Object.hasOwn(PROJECTS, name)) throw new Error(`Name android or ios, not "${name}".`);
  return name as Platform;
}

/** Each platform has a build of its own, since only one of them may have Firebase's file. */
function sync(platform: Platform, { apiUrl, native }: PhoneSettings): void {
  const { firebaseFile, settingsFile } = PROJECTS[platform];
  const hasFirebase = existsSync(join(ROOT, firebaseFile));
  const pushes = hasFirebase ? 'with pushes' : `without pushes (no ${firebaseFile})`;
  console.error(`Building for ${platform} and the server at ${apiUrl}, ${pushes}…`);
  buildApp({ apiUrl, hasFirebase, outDir: 'dist/phone' });
  const lines = Object.entries(native).map(([name, value]) => `${name} = ${value}\n`);
  writeFileSync(join(ROOT, settingsFile), lines.join(''));
  runTool('cap', ['sync', platform], { isQuiet: true });
  console.error(`Synced. Open the project with: npx cap open ${platform}`);
}

try {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PROJECTS);
  const settings = readPhoneSettings(process.env);
  for (const platform of names.map(platformNamed)) sync(platform, settings);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
