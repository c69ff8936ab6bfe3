import { accountErased } from '../../redux/events';

/**
 * Removes everything of a member's from the phone, once the server no longer has them. If their company lives on, a
 * Critical fault that it never heard of still keeps its vehicle unfit here.
 */
export async function eraseAccount({ store, tokens, pointStore, sentLog }, account) {
  const keepsCriticals = store.getState().session.accounts[account]?.deleted === 'account';
  store.dispatch(accountErased({ account, keepsCriticals }));
  await Promise.all([tokens.erase(account), pointStore.forgetAccount(account), sentLog.forgetAccount(account)]);
}
