import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import sharp from 'sharp';
import { appName, captures, packageJson, read } from './support/project';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'uses-permission',
});
const readXml = file => parser.parse(read(file));
const permissionsIn = file =>
  (readXml(file).manifest['uses-permission'] ?? []).map(({ name }) =>
    name.replace('android.permission.', ''),
  );

const { application } = readXml(`${MAIN}/AndroidManifest.xml`).manifest;
const permissions = permissionsIn(`${MAIN}/AndroidManifest.xml`);
const gradle = read('android/app/build.gradle');
const activity = read(`${MAIN}/java/app/clipperch/MainActivity.kt`);

test('is ClipPerch, at the version of the package', () => {
  expect(gradle).toContain('applicationId "app.clipperch"');
  expect(gradle).toContain(`versionName "${packageJson.version}"`);
  expect(activity).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('asks for the network and the vibrator, and no library adds to that', () => {
  const fromLibraries = Object.keys(packageJson.dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(permissionsIn);

  expect(permissions).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CHANGE_WIFI_MULTICAST_STATE',
    'VIBRATE',
  ]);
  expect(new Set(fromLibraries)).toEqual(new Set(permissions));
});

test('declares ACCESS_LOCAL_NETWORK exactly when the target SDK needs it', () => {
  const [target] = captures(
    read('android/build.gradle'),
    /targetSdkVersion = (\d+)/g,
  );
  expect(permissions.includes('ACCESS_LOCAL_NETWORK')).toBe(!(target < 37));
});

test('allows ws:// in a release build', () => {
  expect(application.usesCleartextTraffic).toBe('true');
  expect(application.networkSecurityConfig).toBeUndefined();
});

test.each(['cloud-backup', 'device-transfer'])(
  'keeps tokens out of a %s',
  way => {
    const rules = readXml(
      `${MAIN}/res/${application.dataExtractionRules.slice(1)}.xml`,
    );

    expect(application.allowBackup).toBe('false');
    expect(rules['data-extraction-rules'][way].exclude).toContainEqual({
      domain: 'sharedpref',
      path: '.',
    });
  },
);

test('turns and resizes without restarting, edge to edge', () => {
  expect(application.activity.screenOrientation).toBeUndefined();
  expect(application.activity.configChanges.split('|')).toEqual(
    expect.arrayContaining([
      'orientation',
      'screenSize',
      'smallestScreenSize',
      'uiMode',
    ]),
  );
  expect(application.activity.windowSoftInputMode).toBe('adjustResize');
  expect(read('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
});

test('sets the fragment factory before Android restores any screen', () => {
  expect(activity).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('signs a release with the key from the environment and no other', () => {
  expect(captures(gradle, /signingConfig (\S+)/g)).toEqual([
    'signingConfigs.release',
  ]);
  expect(
    captures(gradle, /(?:storeFile|storePassword|keyAlias|keyPassword) (.+)/g),
  ).toEqual([
    'file(signingEnvironment.CLIPPERCH_KEYSTORE)',
    'signingEnvironment.CLIPPERCH_KEYSTORE_PASSWORD',
    'signingEnvironment.CLIPPERCH_KEY_ALIAS',
    'signingEnvironment.CLIPPERCH_KEY_PASSWORD',
  ]);
  expect(gradle).toContain('System.getenv(variable)');
  expect(gradle).not.toMatch(/debug/i);
});

test("bundles the app's own font folder", () => {
  const [folder] = captures(gradle, /from "(.+)"/g);
  expect(path.resolve('android/app', folder)).toBe(
    path.resolve('src/assets/fonts'),
  );
});

test('has every resource that it refers to', () => {
  const files = readdirSync(`${MAIN}/res`, { recursive: true });
  const xml = files
    .filter(file => file.endsWith('.xml'))
    .map(file => read(`${MAIN}/res/${file}`))
    .concat(read(`${MAIN}/AndroidManifest.xml`))
    .join();
  const defined = [
    ...files
      .map(path.parse)
      .map(({ dir, name }) => `${dir.split('-')[0]}/${name}`),
    ...Array.from(
      xml.matchAll(/<(color|string|style) name="(\w+)"/g),
      ([, kind, name]) => `${kind}/${name}`,
    ),
  ];
  const used = captures(xml, /@(\w+\/\w+)/g);

  expect(used).toContain('mipmap/ic_launcher_monochrome');
  expect(used.filter(name => !defined.includes(name))).toEqual([]);
});

test.each(['foreground', 'monochrome'])(
  'no launcher shape cuts the %s icon',
  async layer => {
    const { data, info } = await sharp(
      `${MAIN}/res/mipmap-mdpi/ic_launcher_${layer}.png`,
    )
      .extractChannel('alpha')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const reach = Math.max(
      ...Array.from(data, (alpha, pixel) =>
        alpha ? Math.hypot((pixel % 108) - 54, pixel / 108 - 54) : 0,
      ),
    );

    expect(info.width).toBe(108);
    expect(reach).toBeGreaterThan(24);
    expect(reach).toBeLessThan(33);
  },
);
