import { randomUUID } from 'node:crypto';

import { phoneState } from '../phoneState';

/** `jobs` holds the options of each call. Set `failure` to an error to make printing reject. */
export const printer = () => phoneState('printer', () => ({ jobs: [], failure: null }));

/** Writes a file with a random name, as the real one does. It holds the HTML itself, for tests to read. */
export async function printToFileAsync(options) {
  const { jobs, failure } = printer();
  if (failure) throw failure;
  jobs.push(options);
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  await file.write(Buffer.from(options.html));
  return { uri: file.uri, numberOfPages: 1 };
}
