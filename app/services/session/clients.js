import { accessWithdrawn, selectAccount, signedOut } from '../../redux/sessionSlice';
import { createClient } from '../api/client';

const EXPIRED = 'You have been signed out. Sign in again to carry on.';

const DELETED = { account_deleted: 'account', company_deleted: 'company' };

function unsentWorkNotice(deleted, mayUpload) {
  if (!deleted) return 'Your unsent work is not lost.';
  return mayUpload
    ? 'This phone still sends the work that you did before, and deletes the rest.'
    : 'Work that was not sent from this phone is deleted too.';
}

/** What a 401 does to an account, and what its member is told. */
function signOutFor({ reason, message, mayUpload }, hasUnsent) {
  const deleted = DELETED[reason];
  const unsent = unsentWorkNotice(deleted, mayUpload);
  const notice = [reason ? message : EXPIRED, ...(hasUnsent ? [unsent] : [])].join(' ');
  return { expired: !mayUpload, deleted, notice };
}

/** API clients that keep the clock, the connection state and the session in step with what the server says. */
export function createClients({ store, clock, connection, tokens, beforeLeaving }) {
  const byAccount = new Map();

  const build = (server, getToken, onFailure) =>
    createClient({
      server,
      getToken,
      onAnswer: clock.measure,
      onFailure(failure, token) {
        if (failure.offline) connection.probe(server);
        onFailure?.(failure, token);
      },
    });

  function onAccountFailure(account, failure, token) {
    // An answer to a token that has since been replaced says nothing about the new one.
    if (!tokens.holds(account, token) || !store.getState().session.accounts[account]) return;
    const losesAccess = failure.status === 401 || failure.code === 'deactivated';
    if (losesAccess && account === selectAccount(store.getState())) beforeLeaving();
    const hasUnsent = () => store.getState().outbox.some((item) => item.account === account);
    if (failure.status === 401) store.dispatch(signedOut({ account, ...signOutFor(failure, hasUnsent()) }));
    if (failure.code === 'deactivated') store.dispatch(accessWithdrawn({ account }));
  }

  return {
    /** For calls made before an account exists on the phone. */
    forToken: (server, token) => build(server, async () => token),

    forAccount(account) {
      const { server } = store.getState().session.accounts[account];
      if (byAccount.get(account)?.defaults.baseURL !== server) {
        const isAccountKept = () => store.getState().session.accounts[account]?.server === server;
        const getToken = async () => (isAccountKept() ? tokens.read(account) : null);
        byAccount.set(
          account,
          build(server, getToken, (failure, token) => onAccountFailure(account, failure, token)),
        );
      }
      return byAccount.get(account);
    },
  };
}
