import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

it('imports every *.sync.ts file at start', () => {
  const source = readFileSync('modules/home/data/syncOperations.ts', 'utf8');
  const importedNames = source.match(/\w+\.sync(?=')/g);

  const expectedNames = readdirSync('modules', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.sync.ts'))
    .map((filePath) => path.basename(filePath, '.ts'));

  expect(importedNames.sort()).toEqual(expectedNames.sort());
});
