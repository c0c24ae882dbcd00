import { defineConfig } from 'vite';

// One bundle starts several times faster than the TypeScript sources.
export default defineConfig({
  root: import.meta.dirname,
  logLevel: 'error',
  // These two load their WebAssembly from their own directory.
  ssr: { noExternal: true, external: ['node-sqlite3-wasm', 'sql.js'] },
  build: {
    ssr: 'crashChild.ts',
    rolldownOptions: {
      output: { format: 'cjs', entryFileNames: 'crashChild.cjs' },
    },
  },
});
