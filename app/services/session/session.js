import { eraseAccount } from './eraseAccount';
import { NEWCOMER, selectAccount, selectMe, serverChosen, signedIn, signedOut } from '../../redux/sessionSlice';
import {
  checkHealth,
  deleteMe,
  getMe,
  redeemCode,
  requestCode,
  revokeToken,
  switchMember,
} from '../api/account.service';
import { createCompany, deleteCompany } from '../api/companies.service';
import { ApiFailure } from '../api/failure';
import { acceptInvite } from '../api/invites.service';

const NOT_OUR_SERVER = "No pre-start server answered at that address. Check it, and this phone's connection.";
const NO_SERVER = "Set your company's server address first.";
const SERVER_CHANGED = 'The server address changed while you were signing in. Sign in again.';
const INVITE_REPLACED = 'That invite was replaced by one with another role. Check it, and accept again.';
const WORK_PENDING = 'Some records on this phone have not reached the office yet. Let them send first.';

/** Signing in and out, and moving between companies and servers. */
export function createSession({
  store,
  save,
  clients,
  tokens,
  pointStore,
  sentLog,
  defaultServer,
  refreshProfile,
  beforeLeaving,
}) {
  const state = () => store.getState();
  const server = () => state().session.server ?? defaultServer;
  const api = () => clients.forAccount(selectAccount(state()));

  function anonymous() {
    if (!server()) throw new ApiFailure({ code: 'no_server', message: NO_SERVER });
    return clients.forToken(server());
  }

  /** A token that this one replaces would otherwise stay valid, with its device, until it expired. */
  async function retireEarlierToken(account) {
    const earlier = state().session.accounts[account];
    const token = earlier && (await tokens.read(account));
    return () => token && revokeToken(clients.forToken(earlier.server, token)).catch(() => {});
  }

  /** @param {() => Promise<{token: string, member: object|null}>} getToken asks the present server for one */
  async function enter(getToken) {
    const issuer = server();
    const { token, member } = await getToken();
    const account = member?.id ?? NEWCOMER;
    const me = await getMe(clients.forToken(issuer, token));
    if (issuer !== server()) throw new ApiFailure({ code: 'server_changed', message: SERVER_CHANGED });
    const retire = await retireEarlierToken(account);
    await tokens.write(account, token);
    store.dispatch(signedIn({ account, server: issuer, me }));
    await save();
    retire();
  }

  async function enterCompany(memberId) {
    if (memberId !== selectAccount(state())) await enter(() => switchMember(api(), memberId));
  }

  function signOut() {
    const account = selectAccount(state());
    beforeLeaving();
    if (account) store.dispatch(signedOut({ account }));
    return save();
  }

  /** Takes the account from the caller, since a 401 may have signed it out while its deletion was answered. */
  const erase = (account) => Promise.all([eraseAccount({ store, tokens, pointStore, sentLog }, account), save()]);

  /** An invite that was sent again as it was is accepted in place of the one on screen. */
  async function join(id, values) {
    const invites = () => selectMe(state()).invites;
    const shown = invites().find((invite) => invite.id === id);
    try {
      return await acceptInvite(api(), id, values);
    } catch (failure) {
      if (failure.code !== 'invite_closed') throw failure;
      await refreshProfile();
      const newer = invites().find((invite) => invite.company_id === shown?.company_id);
      if (newer && newer.role === shown.role) return acceptInvite(api(), newer.id, values);
      throw newer ? new ApiFailure({ code: failure.code, message: INVITE_REPLACED }) : failure;
    }
  }

  // A code works once. If it was accepted and the next step failed, trying again must not need a new one.
  let redeemed = null;

  return {
    server,
    signOut,
    enterCompany,
    refresh: refreshProfile,

    sendCode: async (phone) => requestCode(anonymous(), phone),

    async verifyCode(phone, code) {
      const attempt = [server(), phone, code].join();
      await enter(async () => {
        if (redeemed?.attempt !== attempt) redeemed = { attempt, answer: await redeemCode(anonymous(), phone, code) };
        return redeemed.answer;
      });
      redeemed = null;
    },

    async createCompany(values) {
      await enterCompany((await createCompany(api(), values)).member_id);
    },

    async acceptInvite(id, values = {}) {
      await enterCompany((await join(id, values)).id);
    },

    /** Checks that one of our servers answers at the address, then signs out and moves to it. */
    async changeServer(address) {
      const health = await checkHealth(clients.forToken(address)).catch(() => null);
      if (health?.service !== 'driver-prestart') throw new ApiFailure({ code: 'invalid', message: NOT_OUR_SERVER });
      if (address === server()) return;
      store.dispatch(serverChosen(address));
      await signOut();
    },

    async deleteAccount() {
      // It ends every membership of this number, and with them the only tokens that could send their work.
      const mine = [selectAccount(state()), ...selectMe(state()).memberships.map(({ member_id }) => member_id)];
      if (state().outbox.some((item) => mine.includes(item.account))) {
        throw new ApiFailure({ code: 'work_pending', message: WORK_PENDING });
      }
      await deleteMe(api());
      await Promise.all([...new Set(mine)].map(erase));
    },

    async deleteCompany(name) {
      const account = selectAccount(state());
      await enter(async () => {
        const next = await deleteCompany(api(), selectMe(state()).company.id, name);
        await erase(account);
        return next;
      });
    },
  };
}
