import { MOST_TRAILERS, SHIFT_REFUSALS, trailersOn } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import useInUseWarning from './useInUseWarning';
import { showToast } from '../../utils/toast';
import useOpenDraft from '../checklist/useOpenDraft';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';
import { useLocalRecords } from '../records/useKnownRecord';
import { useTrailerChoices } from '../vehicles/useFleet';

const NOT_SAVED = { tone: 'error', title: 'The drop is not saved', message: 'Keep the app open.' };

/** The refusals that can pass, so that the same check is worth another try. */
const MAY_PASS = ['vehicle_in_use', 'vehicle_unfit', 'too_many_trailers'];

const replaceQuestion = ({ title, faultCount }) => ({
  title: `The check of ${title} is not finished`,
  message: `Checking another trailer discards it.${faultCount > 0 ? ' The office will get its faults.' : ''}`,
  confirmLabel: 'Check another',
  cancelLabel: 'Keep it',
  destructive: true,
});

/** Adding, swapping and dropping a running shift's trailers. `choosing` is `{replaces}` while one is being picked. */
export default function useShiftTrailers(shift) {
  const navigation = useNavigation();
  const { shifts, checklist, refresh } = useRuntime();
  const confirm = useConfirm();
  const tryWithWarning = useInUseWarning();
  const choices = useTrailerChoices();
  const { prestarts } = useLocalRecords();
  const openDraft = useOpenDraft();
  const [choosing, setChoosing] = useState(null);

  const attached = trailersOn(shift);
  const isAttached = (id) => attached.some(({ vehicle_id }) => vehicle_id === id);
  const isForShift = ({ joins, run_id }) => joins?.shift_id === shift.id || run_id === shift.prestart_id;
  const isLatest = (check) => prestarts.find(({ vehicle_id }) => vehicle_id === check.vehicle_id) === check;
  const hasJoined = (check) => shift.trailers.some(({ prestart_id }) => prestart_id === check.id);
  const refused = prestarts
    .filter((check) => check.towed && check.status !== 'unfit' && isForShift(check) && isLatest(check))
    .filter((check) => !hasJoined(check) && (check.starting || MAY_PASS.includes(check.shift_refused)))
    .map((check) => ({ ...check, reason: SHIFT_REFUSALS[check.shift_refused] }));

  async function drop({ vehicle_id, registration }) {
    const agreed = await confirm({
      title: `Drop ${registration}?`,
      message: 'It is freed for other drivers. To take it again, you check it again.',
      confirmLabel: 'Drop trailer',
      cancelLabel: 'Keep it',
    });
    if (!agreed) return;
    const { saved } = await shifts.dropTrailer(shift.id, vehicle_id);
    showToast(saved ? { title: `${registration} dropped` } : NOT_SAVED);
  }

  const others = choices.filter(({ vehicle }) => !isAttached(vehicle.id));
  return {
    attached,
    refused,
    others,
    choosing,
    canAdd: others.length > 0 && attached.length < MOST_TRAILERS,
    drop,
    attachAgain: (check) => tryWithWarning(check, (evenIfInUse) => shifts.attachAgain(check, { evenIfInUse })),
    async choose(replaces) {
      if (openDraft.draft && !(await confirm(replaceQuestion(openDraft.draft)))) return;
      setChoosing({ replaces });
      refresh();
    },
    stopChoosing: () => setChoosing(null),
    async check(choice) {
      await checklist.begin({
        trailers: [choice],
        joins: { shift_id: shift.id, replaces: choosing.replaces?.vehicle_id },
      });
      navigation.navigate('ChecklistRun');
    },
  };
}
