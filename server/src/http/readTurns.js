import { setImmediate as nextTurn } from 'node:timers/promises';

const READING_MS_A_TURN = 15;

/**
 * A `preHandler` hook that lets each company's reads start for only a short time in each turn of the event loop. A
 * request takes several turns, and would otherwise wait in each for all the long reads that another company had sent.
 */
export function readsInTurns() {
  const firstStarts = new Map();

  async function waitForTurn(companyId) {
    do await nextTurn();
    while (performance.now() - firstStarts.get(companyId) > READING_MS_A_TURN);
    if (firstStarts.has(companyId)) return;
    firstStarts.set(companyId, performance.now());
    setImmediate(() => firstStarts.delete(companyId));
  }

  return ({ method, caller }, _, done) => {
    if (['GET', 'HEAD'].includes(method) && caller?.company) waitForTurn(caller.company.id).then(done);
    else done();
  };
}
