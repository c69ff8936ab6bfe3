import { combinationName } from '@prestart/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import useDraft from './useDraft';
import { progressOf, savedFaults, unsavedInRun } from '../../services/checklist/draftView';
import { showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';

function summaryOf(drafts) {
  const { id, units, started_at } = drafts.draft;
  return {
    id,
    started_at,
    title: combinationName(units.map((unit) => unit.vehicle)),
    progress: progressOf(drafts.draft),
    faultCount: savedFaults(drafts.draft).length,
    unsavedOn: unsavedInRun(drafts)?.item_label,
  };
}

/** The draft in brief, for a screen that offers it. It stands still while that is covered, so answers don't draw it. */
export default function useOpenDraft() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { checklist } = useRuntime();
  const confirm = useConfirm();
  const drafts = useDraft(
    (all) => all,
    (before, after) => !isFocused || before === after,
  );
  const draft = useMemo(() => drafts.draft && summaryOf(drafts), [drafts]);

  return {
    draft,

    resume() {
      checklist.expireDraftAnswers();
      navigation.navigate('ChecklistRun');
    },

    async discard() {
      const agreed = await confirm({
        title: `Discard the check of ${draft.title}?`,
        message: `Your answers and anything you typed will be deleted.${draft.faultCount > 0 ? ' The office will not hear of your faults.' : ''}`,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep it',
        destructive: true,
      });
      if (agreed) await checklist.discard();
    },

    async sendFaults() {
      const sent = await checklist.sendFaults();
      if (sent?.saved === false)
        showToast({ tone: 'error', title: 'Your faults are not saved', message: 'Keep the app open.' });
    },
  };
}
