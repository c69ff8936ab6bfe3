import { sectionsOf } from '@prestart/domain';
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import useDraft from './useDraft';
import { selectDrafts } from '../../redux/draftsSlice';
import { holdsCritical } from '../../services/checklist/draftView';
import useRuntime from '../common/useRuntime';
import { useVehicle } from '../vehicles/useFleet';

/**
 * The parts of a check that an answer doesn't change, so that a tap never draws the whole screen. Leaving with a
 * Critical fault files it, and however the draft comes to be filed, the screen follows it to its outcome.
 */
export default function useChecklistRun() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { checklist, store } = useRuntime();
  const [{ id, template, vehicle, repairs }] = useState(() => selectDrafts(store.getState()).draft);
  const sections = useMemo(() => sectionsOf(template.items), [template]);
  const section = useDraft(({ draft }) => (draft?.id === id ? draft.section : null));
  const startedAt = useDraft(({ draft }) => draft?.started_at);
  const isUnfit = useDraft(({ draft }) => holdsCritical(draft));
  const isFiled = useSelector((state) => id in state.localRecords.prestarts);

  useEffect(() => navigation.setOptions({ title: vehicle.registration }), [navigation, vehicle]);

  usePreventRemove(isUnfit, () => checklist.reportNow());
  useEffect(() => navigation.addListener('blur', () => checklist.reportNow()), [navigation, checklist]);
  useEffect(() => {
    if (isFiled && isFocused) navigation.replace('Outcome', { id });
  }, [isFiled, isFocused, navigation, id]);

  return { template, sections, section, startedAt, repairs, isUnfit, vehicle: useVehicle(vehicle.id) };
}
