import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { compact, uniq } from 'es-toolkit';

export type PhonePlatform = 'android' | 'ios';

/** `dependencies` in the output of `react-native config`. */
export type Autolinking = Record<
  string,
  { root: string; platforms: Record<PhonePlatform, object | null> }
>;

interface Bundle {
  root: string;
  platform: PhonePlatform;
  /** The files in the bundle, from its source map. */
  sources: string[];
  autolinking: Autolinking;
}

/** toastify's own card draws with these fonts. We give it our card, so they never load. */
const NEVER_LOADED = ['react-native-vector-icons'];

const LIBRARY_FOLDER = /^(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/;

function hasNativeCode(folder: string, platform: PhonePlatform) {
  return platform === 'ios'
    ? readdirSync(folder).some(name => name.endsWith('.podspec'))
    : ['build.gradle', 'build.gradle.kts'].some(name =>
        existsSync(path.join(folder, 'android', name)),
      );
}

/** Why a release bundle must not ship, one sentence for each reason. */
export function findFaults({ root, platform, sources, autolinking }: Bundle) {
  const files = sources.map(source =>
    path.relative(root, path.resolve(root, source)).replaceAll(path.sep, '/'),
  );

  const devFiles = files.filter(
    file => file.startsWith('dev/') && !file.startsWith('dev/demo/'),
  );

  // Folders, not names: a second copy of a library has no native half either.
  const accountedFor = [
    ...Object.values(autolinking)
      .filter(library => library.platforms[platform])
      .map(library => path.resolve(library.root)),
    ...['react-native', ...NEVER_LOADED].map(name =>
      path.resolve(root, 'node_modules', name),
    ),
  ];
  const unlinked = uniq(
    compact(files.map(file => LIBRARY_FOLDER.exec(file)?.[0])),
  ).filter(library => {
    const folder = path.resolve(root, library);
    return !accountedFor.includes(folder) && hasNativeCode(folder, platform);
  });

  return [
    ...devFiles.map(file => `${file} is for development only`),
    ...unlinked.map(library => `${library} is not autolinked`),
  ];
}
