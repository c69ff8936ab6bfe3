import { basename, resolve } from 'node:path';

import { filesOfShard } from '../../../e2e/support/selection';

// The scenarios as one test file, since Jest loads React Native and the app afresh for each file.
for (const file of filesOfShard(resolve(__dirname, '../../../e2e/scenarios'))) {
  describe(basename(file), () => void require(file));
}
