import { awaitsReading, DAY } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectActiveShift } from '../../redux/selectors';
import { isUnsent } from '../../utils/isUnsent';
import { mostPressingFirst } from '../../utils/vehicleFaults';
import useOpenDraft from '../checklist/useOpenDraft';
import useNow from '../common/useNow';
import useRuntime from '../common/useRuntime';
import useMyFaults from '../faults/useMyFaults';
import useMyRecords from '../records/useMyRecords';
import useStartShift from '../shifts/useStartShift';
import { useVehicle } from '../vehicles/useFleet';

const RECENT_RECORDS = 5;
const SENT_FAULTS = 3;
const ASKS_FOR_READING = 7 * DAY;

/** Every fault that the office lacks. Of those reported or answered in the last day, the worst few and each Critical. */
function faultsToShow(defects, now) {
  const isNews = ({ created_at, acknowledged_at, resolved_at }) =>
    now - Date.parse(resolved_at ?? acknowledged_at ?? created_at) < DAY;
  const sent = defects.filter((defect) => !isUnsent(defect) && isNews(defect)).sort(mostPressingFirst);
  const isShown = ({ severity, status }, at) => at < SENT_FAULTS || (severity === 'critical' && status !== 'resolved');
  return [...defects.filter(isUnsent), ...sent.filter(isShown)];
}

/** The latest shift, if it lacks its end reading. An older one can be given its reading from its record. */
function closedShift(entries, now) {
  const latest = entries.find(({ kind }) => kind === 'shift')?.record;
  return latest && awaitsReading(latest, now) && now - Date.parse(latest.end_at) < ASKS_FOR_READING ? latest : null;
}

export default function useDriverHome() {
  const navigation = useNavigation();
  const { refresh, save } = useRuntime();
  const shift = useSelector(selectActiveShift);
  const { entries, query } = useMyRecords();
  const { canStart, start } = useStartShift();
  const openDraft = useOpenDraft();
  const isUnfit = useVehicle(shift?.vehicle_id)?.condition === 'unfit';
  const scrollRef = useScrollToTopOnChange([shift?.id, shift?.flags, isUnfit, openDraft.draft?.id].join());
  const now = useNow();
  const faults = faultsToShow(useMyFaults(), now);

  // A later check or shift on the same vehicle has overtaken an earlier check.
  const isLatestOnVehicle = (entry) =>
    entries.find(({ record }) => record.vehicle_id === entry.record.vehicle_id) === entry;
  const ready = entries.find(
    (entry) => entry.kind === 'prestart' && canStart(entry.record) && isLatestOnVehicle(entry),
  );

  function mainAction() {
    if (shift)
      return { label: 'End shift', icon: 'flag', onPress: () => navigation.navigate('EndShift', { id: shift.id }) };
    if (openDraft.draft) return { label: 'Resume pre-start', icon: 'play', onPress: openDraft.resume };
    return { label: 'Start pre-start', icon: 'clipboard', onPress: () => navigation.navigate('VehiclePicker') };
  }

  return {
    shift,
    closed: shift ? null : closedShift(entries, now),
    openDraft,
    faults,
    refresh,
    scrollRef,
    action: mainAction(),
    recent: { query, entries: entries.slice(0, RECENT_RECORDS) },
    ready: ready?.record,
    async startReady() {
      start(ready.record);
      // Until the request is saved, the outcome would show the check's earlier refusal.
      await save();
      navigation.navigate('Outcome', { id: ready.record.id });
    },
  };
}

/** A Page's `scrollRef`, which takes it back to its top when `news` changes, since what is new appears there. */
function useScrollToTopOnChange(news) {
  const scroller = useRef(null);
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [news]);
  return scroller;
}
