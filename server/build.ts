import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: [
    'src/main.ts',
    'src/schoolsCommand.ts',
    'src/features/spreadsheets/writing/workbookProcess.ts',
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it is the one dependency that must be bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@attendance/contract'),
});
