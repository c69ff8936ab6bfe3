import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

// Each file in native/ stands in for the module that it is named after, with __ for a slash.
const folder = join(__dirname, 'native');
for (const file of readdirSync(folder)) {
  jest.doMock(parse(file).name.replaceAll('__', '/'), () => jest.requireActual(join(folder, file)));
}

// A phone's FormData takes {uri, name, type} parts, which Node's would turn into text.
global.FormData = require('react-native/Libraries/Network/FormData').default;

// React calls both for every element. The preset's clock is a mock that records each call, and Jest asks for 100 frames.
performance.now = () => Date.now();
Error.stackTraceLimit = 15;
