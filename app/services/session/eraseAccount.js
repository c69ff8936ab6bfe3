import { accountErased } from '../../redux/events';

/** Removes everything of a member's from the phone, once the server no longer has them. */
export async function eraseAccount({ store, tokens, pointStore, sentLog }, account) {
  store.dispatch(accountErased({ account }));
  await Promise.all([tokens.erase(account), pointStore.forgetAccount(account), sentLog.forgetAccount(account)]);
}
