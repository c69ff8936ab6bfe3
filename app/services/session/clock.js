import { SECOND, toIso } from '@prestart/domain';

import { clockMeasured } from '../../redux/sessionSlice';

const WORTH_SAVING = SECOND;

/** The phone's clock, corrected by the server's as last measured. */
export function createClock({ store, deviceNow }) {
  const offset = () => store.getState().session.clockOffset;
  const now = () => deviceNow() + offset();
  return {
    offset,
    now,
    nowIso: () => toIso(now()),
    /** The server read its clock at some point of the round trip, so a difference within that proves nothing. */
    measure(serverTime, roundTripMs) {
      const trip = Math.max(roundTripMs, 0);
      const error = serverTime + trip / 2 - now();
      if (Math.abs(error) > WORTH_SAVING + trip / 2) store.dispatch(clockMeasured(Math.round(offset() + error)));
    },
  };
}
