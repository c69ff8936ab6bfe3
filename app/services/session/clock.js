import { MINUTE, SECOND, SPANS, toIso } from '@prestart/domain';

import { clockMeasured, clockWatched } from '../../redux/sessionSlice';

const WORTH_SAVING = SECOND;

/**
 * The phone's clock, corrected by the server's as last measured.
 * @param {() => number} device.steadyNow milliseconds that nobody can set. They may stand still while the phone sleeps,
 *   so they show that the clock went back, but never that it went forward.
 */
export function createClock({ store, deviceNow, steadyNow }) {
  const offset = () => store.getState().session.clockOffset;
  const saved = () => store.getState().session.clockWatch ?? { time: 0, wasSetBack: false };
  let last = { ...saved(), steady: steadyNow() };

  function now() {
    const [time, steady] = [deviceNow() + offset(), steadyNow()];
    const lost = steady - last.steady - (time - last.time);
    last = { time, steady, wasSetBack: last.wasSetBack || lost > SPANS.clockAhead };
    return time;
  }

  const save = () => store.dispatch(clockWatched({ time: last.time, wasSetBack: last.wasSetBack }));

  return {
    offset,
    now,
    nowIso: () => toIso(now()),

    /** Whether the clock has been seen to go back since the server last gave the time. */
    wasSetBack() {
      now();
      return last.wasSetBack;
    },

    /** Reads the clock and keeps the reading, so that a set-back shows after a restart too. */
    watch() {
      if (now() - saved().time > MINUTE || last.wasSetBack !== saved().wasSetBack) save();
    },

    /** The server read its clock at some point of the round trip, so a difference within that proves nothing. */
    measure(serverTime, roundTripMs) {
      const trip = Math.max(roundTripMs, 0);
      const error = serverTime + trip / 2 - now();
      if (Math.abs(error) > WORTH_SAVING + trip / 2) store.dispatch(clockMeasured(Math.round(offset() + error)));
      last = { time: deviceNow() + offset(), steady: steadyNow(), wasSetBack: false };
      if (saved().wasSetBack || saved().time > last.time) save();
    },
  };
}
