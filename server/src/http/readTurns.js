import { setImmediate as nextTurn } from 'node:timers/promises';

import { limitEach } from '../core/queues.js';

/**
 * A `preHandler` hook that starts each company's reads one to a turn of the event loop. A request takes several turns,
 * and would otherwise wait in each for all the long reads that another company had sent at once.
 */
export function readsInTurns() {
  const ofCompany = limitEach(1);
  return ({ method, caller }, _, done) => {
    if (method === 'GET' && caller?.company) ofCompany(caller.company.id, () => nextTurn()).then(() => done());
    else done();
  };
}
