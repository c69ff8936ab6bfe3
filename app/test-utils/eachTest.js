import { format } from 'node:util';

import { holdPhone } from './phoneState';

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
