import { isUnderWay, oneAtATime } from '@prestart/domain';

import { shiftReceived } from '../../redux/localRecordsSlice';
import { NEWCOMER, profileLoaded, selectAccount } from '../../redux/sessionSlice';
import { getMe } from '../api/account.service';
import { getShift } from '../api/shifts.service';

/** Reloads who the member is, and learns of a shift that was started on another phone or ended by the office. */
export function createProfileRefresh({ store, clock, clients, enterCompany }) {
  return oneAtATime(async () => {
    const account = selectAccount(store.getState());
    if (!account) return;
    const api = clients.forAccount(account);
    const storeShift = (shift) => store.dispatch(shiftReceived({ account, shift, at: clock.nowIso() }));
    const believedRunning = Object.values(store.getState().localRecords.shifts).filter(
      (shift) => shift.account === account && shift.sent_at && isUnderWay(shift),
    );

    const me = await getMe(api);
    // The newcomer made or joined a company, and the answer was lost.
    if (account === NEWCOMER && me.member) return enterCompany(me.member.id);
    store.dispatch(profileLoaded({ account, me }));
    if (me.shift) storeShift(me.shift);
    for (const { id } of believedRunning) if (id !== me.shift?.id) storeShift(await getShift(api, id));
  });
}
