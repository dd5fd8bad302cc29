import { defineConfig } from 'rolldown';

export default defineConfig({
  input: {
    main: 'src/main.ts',
    'create-organization': 'src/cli/create-organization.ts',
    'import-sheets': 'src/cli/import-sheets.ts',
    'catalog-worker': 'src/catalog/parsing/catalog-worker.ts',
    'sheet-worker': 'src/sds/reader/sheet-worker.ts',
  },
  platform: 'node',
  tsconfig: '../tsconfig.json',
  // Bundles our own sources and the decorator runtime; other packages load from node_modules.
  external: /^(?![./]|[A-Z]:|@reagentry\/|@oxc-project\/)[@a-z]/,
  output: { dir: 'dist', format: 'esm', sourcemap: true, cleanDir: true, keepNames: true },
});
