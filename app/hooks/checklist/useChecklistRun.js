import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import useDraft from './useDraft';
import { itemsOf, outlineOf, progressOf, stillToAnswer, unfitUnits } from '../../services/checklist/draftView';
import useRuntime from '../common/useRuntime';
import useFleet from '../vehicles/useFleet';

/**
 * Follows the draft that the screen opened on: to its outcome once that is filed, by whatever means, and Home if
 * there is nothing to show. Leaving with a Critical fault files it.
 */
function useRunNavigation(id, isOver, isUnfit) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { checklist } = useRuntime();
  const isFiled = useSelector(
    ({ localRecords }) => isOver && Object.values(localRecords.prestarts).some(({ run_id }) => id && run_id === id),
  );

  usePreventRemove(isUnfit, () => checklist.reportNow());
  useEffect(() => navigation.addListener('blur', () => checklist.reportNow()), [navigation, checklist]);
  useEffect(() => {
    if (!isOver || !isFocused) return;
    if (isFiled) navigation.replace('Outcome', { id });
    else navigation.popTo('Tabs', { screen: 'DriverHome' });
  }, [isOver, isFiled, isFocused, navigation, id]);
}

/** The parts of a run that an answer doesn't change, so that a tap never draws the whole screen. Null once it is over. */
export default function useChecklistRun() {
  const navigation = useNavigation();
  const { checklist, refresh } = useRuntime();
  const { data: fleet } = useFleet();
  const { id, units, section, startedAt, unfitUnit } = useDraft(
    ({ draft }) => ({
      id: draft?.id,
      units: draft?.units,
      section: draft?.section,
      startedAt: draft?.started_at,
      unfitUnit: unfitUnits(draft)[0],
    }),
    shallowEqual,
  );
  const [openedOn] = useState(id);
  const isOver = !id || id !== openedOn;
  useRunNavigation(openedOn, isOver, Boolean(unfitUnit));

  // The office may have repaired, archived or republished since the draft was begun.
  useEffect(() => void refresh(), [refresh]);
  useEffect(() => void (fleet && checklist.update(fleet)), [checklist, fleet, startedAt]);

  const sections = isOver ? null : outlineOf(units).sections;
  const unit = sections?.[section].unit;
  const title = unit?.vehicle.registration;
  useEffect(() => void (title && navigation.setOptions({ title })), [navigation, title]);

  const vehicles = fleet?.vehicles;
  const vehicle = vehicles?.find((listed) => listed.id === unit?.vehicle.id);
  return isOver ? null : { units, sections, section, unit, vehicle, vehicles, startedAt, unfitUnit };
}

/** The run's `percent` and what is `missing`. They follow an answer in the background, so that it is painted first. */
export function useRunTally() {
  const draft = useDeferredValue(useDraft());
  return useMemo(() => ({ percent: progressOf(draft).percent, missing: stillToAnswer(draft) }), [draft]);
}

/** The open form, if it is on one of the run's items. */
export function useItemFaultSheet() {
  const { faults } = useRuntime();
  const open = useDraft(({ draft, forms, openForm }) => {
    const { answer_id, repeat_of } = forms[openForm] ?? {};
    return {
      formKey: openForm,
      repeatOf: repeat_of,
      item: answer_id && itemsOf(draft).find(({ id }) => id === answer_id),
    };
  }, shallowEqual);
  return { ...open, close: faults.setAside };
}
