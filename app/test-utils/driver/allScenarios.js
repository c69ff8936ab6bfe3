import { resolve } from 'node:path';

// The scenario files that scripts/lib/stages.js names, as one test file: Jest loads React Native afresh for each file.
for (const file of JSON.parse(process.env.E2E_FILES)) {
  describe(file, () => void require(resolve(__dirname, '../../..', file)));
}
