import { useIsFocused, useNavigation } from '@react-navigation/native';

import useDraft from './useDraft';
import { counted } from '../../utils/counted';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';

/** The draft for a screen that offers it. It stands still while the screen is covered, so answers don't draw it. */
export default function useOpenDraft() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { checklist } = useRuntime();
  const confirm = useConfirm();
  const ownDrafts = useDraft(
    (all) => all,
    (before, after) => !isFocused || before === after,
  );

  async function discard() {
    const faults = Object.values(ownDrafts.draft.answers).filter((answer) => answer.fault).length;
    const agreed = await confirm({
      title: `Discard the check of ${ownDrafts.draft.vehicle.registration}?`,
      message:
        faults > 0
          ? `It holds ${counted(faults, 'fault')} that the office has not been told of.`
          : 'Your answers and anything you typed will be deleted.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) await checklist.discard();
  }

  function resume() {
    checklist.ageDraft();
    navigation.navigate('ChecklistRun');
  }

  return { ownDrafts, draft: ownDrafts.draft, resume, discard };
}
