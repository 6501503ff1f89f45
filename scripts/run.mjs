// Runs a TypeScript file with `@/` imports: node scripts/run.mjs FILE [ARGUMENTS]
import path from 'node:path';
import { createJiti } from 'jiti';

process.argv.splice(1, 1);
await createJiti(import.meta.url, { tsconfigPaths: true }).import(
  path.resolve(process.argv[1]),
);
