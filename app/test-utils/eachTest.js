import { format } from 'node:util';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { holdPhone } from './phoneState';

const LARGE_HEAP_BYTES = 600e6;

// A console.error fails its test. A test that expects one says so: jest.spyOn(console, 'error').mockImplementation().
let errors = [];
const recordError = (...parts) => errors.push(format(...parts));

beforeEach(() => {
  holdPhone();
  errors = [];
  console.error = recordError;
});

afterEach(() => {
  if (errors.length > 0) throw new Error(`Unexpected console.error:\n\n${[...new Set(errors)].join('\n\n')}`);
});

// Each file leaves a whole React Native behind, and V8 lets gigabytes of them gather. A worker that large takes longer
// to exit than the half second that Jest allows, and is then reported as a leak.
afterAll(() => {
  if (process.memoryUsage().heapUsed < LARGE_HEAP_BYTES) return;
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
});
