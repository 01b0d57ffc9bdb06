import {join} from 'node:path';
import {defineConfig} from 'vite';

/** One bundled file starts several times faster than the same modules loaded one by one. */
export default defineConfig({
  logLevel: 'error',
  // This package loads its WebAssembly file from its own directory.
  ssr: {noExternal: true, external: ['node-sqlite3-wasm']},
  build: {
    ssr: join(import.meta.dirname, 'childProcess.ts'),
    rolldownOptions: {output: {format: 'cjs', entryFileNames: 'childProcess.cjs'}},
  },
});
