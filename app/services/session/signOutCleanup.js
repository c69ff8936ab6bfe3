import { oneAtATime } from '@prestart/domain';

import { eraseAccount } from './eraseAccount';
import { accountClosed, deviceRemoved } from '../../redux/sessionSlice';
import { removeDevice, revokeToken } from '../api/account.service';
import { withDependants } from '../outbox/queueOrder';

/**
 * Finishes sign-outs: alerts to this phone stop at once, and the token is revoked when the last
 * of their work has been sent. A step that fails is tried again on the next call.
 */
export function createSignOutCleanup({ store, clients, tokens, connection, pointStore, sentLog }) {
  const accountOf = (account) => store.getState().session.accounts[account];

  async function hasWork(account) {
    const tracks = await pointStore.pending();
    return [...store.getState().outbox, ...tracks].some((entry) => entry.account === account);
  }

  /** Nobody can sign in as a deleted account again, so it waits only for the items that can still go. */
  async function finishDeletion(account) {
    const items = store.getState().outbox.filter((item) => item.account === account);
    const refused = items.filter(({ problem }) => problem?.retryable === false);
    const stuck = new Set(refused.flatMap(({ id }) => withDependants(items, id)));
    if (accountOf(account).state === 'leaving' && stuck.size < items.length) return;
    await eraseAccount({ store, tokens, pointStore, sentLog }, account);
  }

  async function finishSignOut(account) {
    if (accountOf(account).deleted) return finishDeletion(account);
    const token = await tokens.read(account);
    const busy = await hasWork(account);
    const { state, server, deviceRemoved: quiet } = accountOf(account);
    if (state === 'leaving' && connection.isReachable(server)) {
      // Bound to this token: the member may sign in again meanwhile, and the new one must not be touched.
      const api = clients.forToken(server, token);
      const ignoreRefusal = (failure) => (failure.refused || failure.status === 401 ? null : Promise.reject(failure));
      if (!busy) await revokeToken(api).catch(ignoreRefusal);
      else if (!quiet) await removeDevice(api).catch(ignoreRefusal);
      if (busy && !quiet) store.dispatch(deviceRemoved({ account }));
    } else if (state !== 'expired') {
      return;
    }
    if (busy || !tokens.holds(account, token) || accountOf(account)?.state !== state) return;
    store.dispatch(accountClosed({ account }));
    await tokens.erase(account);
  }

  return oneAtATime(async () => {
    const { accounts, current } = store.getState().session;
    await Promise.allSettled(
      Object.keys(accounts)
        .filter((account) => account !== current)
        .map(finishSignOut),
    );
  });
}
