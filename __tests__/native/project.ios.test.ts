import { readdirSync } from 'node:fs';
import plist from 'plist';
import sharp from 'sharp';
import { SERVICE_TYPE } from '@/protocol/vocabulary';
import {
  appName,
  captures,
  fontsIn,
  packageJson,
  read,
} from './support/project';

const APP = 'ios/ClipPerch';
const info = plist.parse(read(`${APP}/Info.plist`));
const project = read('ios/ClipPerch.xcodeproj/project.pbxproj');
const scene = read(`${APP}/SceneDelegate.swift`);

const filesIn = phase =>
  captures(project, new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g')).sort();

test.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', 'app.clipperch'],
  ['MARKETING_VERSION', packageJson.version],
  ['DEVELOPMENT_TEAM', '"$(CLIPPERCH_APPLE_TEAM)"'],
  ['TARGETED_DEVICE_FAMILY', '"1,2"'],
])('%s is %s in debug and release builds', (setting, value) => {
  expect(captures(project, new RegExp(`${setting} = (.+);`, 'g'))).toEqual([
    value,
    value,
  ]);
});

test('asks for the local network and nothing else', () => {
  expect(Object.keys(info).filter(key => key.startsWith('NS'))).toEqual([
    'NSAppTransportSecurity',
    'NSBonjourServices',
    'NSLocalNetworkUsageDescription',
  ]);
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsLocalNetworking: true,
  });
  expect(info.NSBonjourServices).toEqual([`_${SERVICE_TYPE}._tcp`]);
  expect(info.NSLocalNetworkUsageDescription).toContain('your computer');
  expect(info.UIBackgroundModes).toBeUndefined();
});

test('declares that it collects nothing', () => {
  expect(filesIn('Resources')).toContain('PrivacyInfo.xcprivacy');
  expect(plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`))).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test.each([
  'UISupportedInterfaceOrientations',
  'UISupportedInterfaceOrientations~ipad',
])('%s has portrait and landscape', key => {
  expect(info[key]).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});

test('starts the app in one scene', () => {
  expect(info.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
      ],
    },
  });
  expect(scene).toContain(`withModuleName: "${appName}"`);
  expect(filesIn('Sources')).toEqual(
    readdirSync(APP).filter(name => name.endsWith('.swift')),
  );
});

test('copies the text fonts and registers them with the icon font', () => {
  const textFonts = fontsIn('src/assets/fonts');
  const iconFonts = fontsIn(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  );

  expect(info.UIAppFonts).toEqual([...textFonts, ...iconFonts]);
  // CocoaPods copies the icon font, and a second copy would fail the build.
  expect(filesIn('Resources').filter(name => name.endsWith('.ttf'))).toEqual(
    textFonts,
  );
});

test('defines every object that the project and its scheme refer to', () => {
  const scheme = read(
    'ios/ClipPerch.xcodeproj/xcshareddata/xcschemes/ClipPerch.xcscheme',
  );
  expect(new Set(captures(project + scheme, /\b([0-9A-F]{24})\b/g))).toEqual(
    new Set(captures(project, /^\t\t([0-9A-F]{24})\b/gm)),
  );
});

test("has the launch screen's picture and colour", () => {
  const storyboard = read(`${APP}/${info.UILaunchStoryboardName}.storyboard`);
  const [image] = captures(storyboard, / image="(\w+)"/g);
  const [colour] = captures(storyboard, /"backgroundColor" name="(\w+)"/g);

  expect(readdirSync(`${APP}/Images.xcassets`)).toEqual(
    expect.arrayContaining([`${image}.imageset`, `${colour}.colorset`]),
  );
});

test('has an icon that the App Store accepts', async () => {
  const icon = sharp(`${APP}/Images.xcassets/AppIcon.appiconset/AppIcon.png`);
  await expect(icon.metadata()).resolves.toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
