import { combinationName, SHIFT_REFUSALS, WORDS } from '@prestart/domain';

import { counted } from './counted';
import { isUnsent } from './isUnsent';

const lines = (...all) => all.filter(Boolean).join('\n');
const stop = (title, ...all) => ({ tone: 'error', icon: 'hand-left', title, message: lines(...all) });
const waiting = (title) => ({ tone: 'accent', title, message: 'This takes 3 seconds at most.' });

const isUnfit = ({ status, vehicle, isOnShift, shift_refused }) =>
  status === 'unfit' || (isOnShift ? vehicle?.condition === 'unfit' : shift_refused === 'vehicle_unfit');

const notTold = (checks) =>
  checks.some((check) => check.status === 'unfit' && isUnsent(check)) && 'The office does not know yet.';

function truckStopped(truck) {
  const { starting, isOnShift, shift_refused, registration } = truck;
  if (isUnfit(truck)) {
    return stop(
      WORDS.vehicleUnfit,
      `Do not drive ${registration}.`,
      !isOnShift && 'No shift has started.',
      notTold([truck]),
    );
  }
  if (isOnShift) return null;
  if (starting) return waiting('Starting your shift…');
  return {
    tone: 'warning',
    icon: 'pause',
    title: SHIFT_REFUSALS[shift_refused] ?? 'No shift has started',
    message: shift_refused ? 'Your check is kept, but no shift has started.' : 'Your check is kept.',
  };
}

/** A trailer that the driver means to tow, and may not. */
function trailerStopped(trailers, truck) {
  const started = truck && `Your shift on ${truck.registration} has started.`;
  const unfit = trailers.filter(isUnfit);
  if (unfit.length > 0)
    return stop(WORDS.vehicleUnfit, `Do not tow ${combinationName(unfit)}.`, started, notTold(unfit));
  const apart = trailers.filter(({ isOnShift }) => !isOnShift);
  if (apart.length === 0) return null;
  if ([truck, ...apart].some((check) => check?.starting)) return waiting(`Attaching ${combinationName(apart)}…`);
  const [{ shift_refused }] = apart;
  const title = SHIFT_REFUSALS[shift_refused] ?? 'Trailer not attached';
  const advice = shift_refused === 'vehicle_in_use' && 'Once it is free, attach it from Home.';
  return {
    tone: 'warning',
    icon: 'pause',
    title,
    message: lines(`${combinationName(apart)} is not on your shift.`, advice, started),
  };
}

function conditionLine({ registration, fault_count, stillOpen }) {
  const parts = [
    fault_count > 0 && counted(fault_count, 'fault'),
    stillOpen.length > 0 && `${counted(stillOpen.length, 'known fault')} still open`,
  ].filter(Boolean);
  return parts.length > 0 && `${registration} has ${parts.join(' and ')}.`;
}

/**
 * The answer to the driver's one question: may I drive?
 * @param {object} [truck] the truck's pre-start, and `trailers` theirs. Each also has the fleet's `vehicle`,
 *   `isOnShift`, and `stillOpen`: the known faults that it did not report.
 */
export function runVerdict(truck, trailers) {
  // A trailer that was filed without the declaration is one that the driver has already been told to leave.
  const taken = trailers.filter(({ declared }) => declared);
  const left = trailers.filter(({ declared }) => !declared);
  const moving = truck ? [truck, ...taken] : taken;
  const stopped = (truck && truckStopped(truck)) || trailerStopped(moving.length > 0 ? taken : left, truck);
  const unfit = moving[0]?.left_behind ?? [];
  const leave = unfit.length > 0 && `Leave ${unfit.join(' and ')} behind: unfit.`;
  if (stopped) return { ...stopped, message: lines(stopped.message, leave) };

  const go = {
    icon: 'checkmark',
    title: truck ? 'Shift started' : `${taken.length > 1 ? 'Trailers' : 'Trailer'} attached`,
  };
  const conditions = moving.map(conditionLine).filter(Boolean);
  if (conditions.length > 0)
    return { ...go, tone: 'warning', message: lines(leave, ...conditions, 'Drive with care.') };
  return {
    ...go,
    tone: leave ? 'warning' : 'success',
    message: lines(leave, `${combinationName(moving)} passed.`, 'Drive safely.'),
  };
}
