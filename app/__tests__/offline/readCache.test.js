import { hashKey, QueryObserver } from '@tanstack/react-query';

import { eventually } from '../../../e2e/support/eventually';
import { keyValueStore } from '../../services/device/keyValueStore';
import { VEHICLES_KEY } from '../../services/reads/fleetQueries';
import { ofResources, createReadCache } from '../../services/reads/readCache';

test('changes heard during a slow load let it finish, and then cost one more load', async () => {
  const reads = createReadCache(keyValueStore, 'member');
  const answers = [];
  const queryFn = () => new Promise((answer) => answers.push(answer));
  const screen = new QueryObserver(reads.client, { queryKey: ['defects', 'one', 1], queryFn });
  const leave = screen.subscribe(() => {});
  await eventually(() => expect(answers).toHaveLength(1));

  const reloads = [1, 2, 3].map(() => reads.reload(ofResources('defects')));
  answers[0]('minor');
  await eventually(() => expect([answers.length, screen.getCurrentResult().data]).toEqual([2, 'minor']));
  answers[1]('critical');
  await Promise.all(reloads);
  expect([answers.length, screen.getCurrentResult().data]).toEqual([2, 'critical']);
  leave();
  reads.close();
});

test.each([
  [
    'the fleet that 1.0.0 kept is converted',
    '',
    VEHICLES_KEY,
    { items: [{ towed: false, faults: [{ revision: 1 }] }] },
  ],
  ['any other read that 1.0.0 kept is dropped', '', ['shifts', 'mine'], undefined],
  ['the fleet that a later release kept is dropped', '99', VEHICLES_KEY, undefined],
])('%s', async (_, buster, queryKey, data) => {
  const [queryHash, items] = [hashKey(queryKey), [{ faults: [{ severity: 'major' }], repairs: [] }]];
  const state = { data: { items }, dataUpdatedAt: Date.now() };
  await keyValueStore.setItem(`read.member-${queryHash}`, JSON.stringify({ buster, queryKey, queryHash, state }));
  expect({ data: await createReadCache(keyValueStore, 'member').peek(queryKey) }).toMatchObject({ data });
});
