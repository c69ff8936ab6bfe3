import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';

import RecordBlocks from '../components/RecordDetail/RecordBlocks';
import { recordReport } from '../services/pdf/recordReport';
import { eventfulRecord } from '../test-utils/eventfulRecord';
import { withRuntime } from '../test-utils/withRuntime';

const app = withRuntime();

const NOT_WORDS = ['id', 'type', 'tone', 'icon', 'shiftId', 'photos', 'reference'];

function wordsIn(part) {
  if (typeof part === 'string') return [part];
  return Object.entries(part ?? {}).flatMap(([key, value]) => (NOT_WORDS.includes(key) ? [] : wordsIn(value)));
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(' '));

function drawBoth(model) {
  render(
    <NavigationContainer>
      <RecordBlocks isAdmin model={model} ownReports={[]} />
    </NavigationContainer>,
    app,
  );
  const { html } = recordReport(model, new Map());
  return [textOf(screen.UNSAFE_root), html.replace(/<[^>]*>/g, '').replaceAll('&#39;', "'")];
}

test('every word of a record’s model is on its screen and in its PDF', () => {
  const model = eventfulRecord();
  const words = wordsIn([model.blocks, model.footnotes]);
  expect(new Set(model.blocks.map(({ type }) => type))).toEqual(
    new Set(['notice', 'summary', 'faults', 'answers', 'statement']),
  );
  expect(words.join()).not.toMatch(/undefined|null|NaN/);
  for (const text of drawBoth(model)) expect(words.filter((word) => !text.includes(word))).toEqual([]);
});

test('the model holds all that happened', () => {
  expect(wordsIn(eventfulRecord().blocks)).toEqual(
    expect.arrayContaining([
      'ABC123 is now XYZ789.',
      '4 faults',
      '184,220 km',
      '411 km',
      'Trailer TRL1',
      '4 Mar 2026, 06:01 to 4 Mar 2026, 12:00',
      'Answers: TRL1',
      'Since graded Minor',
      'Deferred to 20 Mar 2026',
      'Parts on order',
      'Second crack, on the right',
      'Brake pedal went to the floor',
      'Resolved 4 Mar 2026, 14:00 by Pat Owner: No repair needed',
      'Shifts clash',
      'Ended by Pat Owner',
      'Left it running',
      'Kim Wu on ABC123, since 4 Mar 2026, 15:00',
      expect.stringMatching(/^Sam Lee ended this shift on their phone, reading 1,846,310/),
      expect.stringMatching(/^Pat Owner corrected the end reading from 1,846,310.* to 184,631.*: One digit too many/),
      '1.2 mm',
      'Must be 1.5 mm or more',
      'No reading was given',
      'No photo was taken',
      'Wiped them down',
      'Repairs the driver signed for: ABC123',
      'I have reviewed the repairs listed.',
    ]),
  );
});
