import { isUnderWay } from '@prestart/domain';

import { shiftHeard } from '../../redux/journalSlice';
import { profileLoaded, selectAccount } from '../../redux/sessionSlice';
import { oneAtATime } from '../../utils/oneAtATime';
import { getMe } from '../api/auth.service';
import { getShift } from '../api/shifts.service';

/** Reloads who the member is, and learns of a shift that was started on another phone or ended by the office. */
export function createProfileRefresh({ store, clock, clients }) {
  return oneAtATime(async () => {
    const account = selectAccount(store.getState());
    if (!account) return;
    const api = clients.forAccount(account);
    const hear = (shift) => store.dispatch(shiftHeard({ account, shift, at: clock.nowIso() }));
    const believedRunning = Object.values(store.getState().journal.shifts).filter(
      (shift) => shift.account === account && shift.sent_at && isUnderWay(shift),
    );

    const me = await getMe(api);
    store.dispatch(profileLoaded({ account, me }));
    if (me.shift) hear(me.shift);
    for (const { id } of believedRunning) if (id !== me.shift?.id) hear(await getShift(api, id));
  });
}
