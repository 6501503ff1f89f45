// Builds each phone's release bundle as Gradle and Xcode do, without either.
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { execa, ExecaError } from 'execa';
import {
  findFaults,
  type Autolinking,
  type PhonePlatform,
} from '@/scripts/bundle-guards';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const root = process.cwd();
const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`;
const run = execa({ preferLocal: true, stderr: 'inherit' });

const sizeOf = async (file: string) =>
  `${((await stat(file)).size / 1e6).toFixed(2)} MB`;

async function buildBundle(platform: PhonePlatform, autolinking: Autolinking) {
  const folder = path.join('build', platform);
  const script = path.join(folder, 'index.js');
  const sourceMap = `${script}.map`;
  const bytecode = path.join(folder, 'index.hbc');
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });

  // As Gradle and Xcode do: Metro shares one cache between checkouts and Babel settings.
  await run`react-native bundle --platform ${platform} --entry-file index.js
    --dev false --minify false --reset-cache --bundle-output ${script}
    --sourcemap-output ${sourceMap} --assets-dest ${folder}`;

  const { sources } = JSON.parse(await readFile(sourceMap, 'utf8')) as {
    sources: string[];
  };
  const faults = findFaults({ root, platform, sources, autolinking });
  if (faults.length > 0) {
    faults.forEach(fault => console.error(`${platform}: ${fault}`));
    process.exitCode = 1;
    return;
  }

  await run`${path.resolve(hermesc)} -w -O -emit-binary -output-source-map
    -out ${bytecode} ${script}`;
  console.log(
    `${bytecode}: ${await sizeOf(bytecode)} of bytecode, from ${await sizeOf(script)} of JavaScript in ${sources.length} modules`,
  );
}

try {
  const { stdout } = await run`react-native config`;
  const { dependencies } = JSON.parse(stdout) as { dependencies: Autolinking };
  // In turn: as it starts, NativeWind empties the style sheets of every platform.
  await buildBundle('android', dependencies);
  await buildBundle('ios', dependencies);
} catch (error) {
  // A tool that fails has already said why.
  console.error(error instanceof ExecaError ? error.shortMessage : error);
  process.exitCode = 1;
}
