/** Fails if `npm run generate` changes a file, which means that the API and its description had drifted. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'server/openapi.json',
  'src/api/generated/api.ts',
  'src/api/generated/api.schemas.ts',
];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execFileSync('npm', ['run', '--silent', 'generate'], { stdio: 'inherit' });
const changedPaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);

if (changedPaths.length > 0) {
  console.error(`Regenerated because they were out of date; commit them: ${changedPaths.join(', ')}`);
  process.exitCode = 1;
}
