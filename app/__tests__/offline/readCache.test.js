import { QueryObserver } from '@tanstack/react-query';

import { eventually } from '../../../e2e/support/eventually';
import { keyValueStore } from '../../services/device/keyValueStore';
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
