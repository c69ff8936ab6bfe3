import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import DefectRecord from '../components/DefectDetail/DefectRecord';
import RecordBlocks from '../components/RecordDetail/RecordBlocks';
import { recordReport } from '../services/pdf/recordReport';
import { eventfulRecord } from '../test-utils/eventfulRecord';
import { sampleCompany, samplePrestart } from '../test-utils/samplePrestart';
import { withRuntime } from '../test-utils/withRuntime';
import { faultModel } from '../utils/recordModel/history';

const app = withRuntime();

const NOT_WORDS = ['id', 'type', 'tone', 'icon', 'shiftId', 'photos', 'reference'];

function wordsIn(part) {
  if (typeof part === 'string') return [part];
  return Object.entries(part ?? {}).flatMap(([key, value]) => (NOT_WORDS.includes(key) ? [] : wordsIn(value)));
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(' '));

function drawBoth(model, onScreen = <RecordBlocks isAdmin model={model} ownReports={[]} />) {
  render(<NavigationContainer>{onScreen}</NavigationContainer>, app);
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

describe('a fault with more steps than the server lists', () => {
  const noReads = new QueryClient({ defaultOptions: { queries: { enabled: false } } });

  function drawFault(unlisted_steps) {
    const [defect] = samplePrestart({ photosPerFault: 0 }).defects;
    const fault = { ...defect, flags: [], repeats: [], timeline: [], unlisted_steps };
    return drawBoth(
      faultModel(fault, { company: sampleCompany, now: Date.now() }),
      <QueryClientProvider client={noReads}>
        <DefectRecord defect={fault} />
      </QueryClientProvider>,
    );
  }

  test.each([
    [1, '1 earlier step'],
    [9502, '9,502 earlier steps'],
  ])('says so on its screen and in its PDF, with %d left out', (count, words) => {
    const [onScreen, onPaper] = drawFault(count);
    expect(onScreen).toContain('Some of its older reports and steps are not shown.');
    expect(onPaper).toContain(`This leaves out ${words}The vehicle's history has them all.`);
  });

  test('and one that is listed in full does not', () => {
    for (const text of drawFault(0)) {
      expect(text).toContain('Mirrors clean and secure');
      expect(text).not.toMatch(/not shown|leaves out/);
    }
  });
});
