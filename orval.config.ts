import { defineConfig } from 'orval';

export default defineConfig({
  dormer: {
    input: 'server/openapi.json',
    output: {
      target: 'src/api/generated/api.ts',
      mode: 'split',
      client: 'axios-functions',
      override: {
        header: () => ['Generated from server/openapi.json by `npm run generate`. Do not edit.'],
        mutator: { path: 'src/api/client.ts', name: 'sendRequest' },
      },
    },
  },
});
