import { ANSWER_LABELS, asTyped, failedReadingWords, judgeReading, restatedReading } from '@prestart/domain';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import useDraft from './useDraft';
import { selectDrafts } from '../../redux/draftsSlice';
import { formsPutAside, owesPhoto, owesReading } from '../../services/checklist/draftView';
import { counted } from '../../utils/counted';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';

const NONE = {};

const keysOf = (forms) => forms.map(({ key }) => key);
const isSameForms = (before, after) => shallowEqual(keysOf(before), keysOf(after));
const formsOn = (item, forms) => forms.filter((form) => form.answer_id === item.id);

const removalQuestion = (item, label) => ({
  title: `Remove the fault on ${item.label}?`,
  message: 'Its description and photos will be deleted, and the office will not hear of it.',
  confirmLabel: `Change to ${label}`,
  cancelLabel: 'Keep the fault',
  destructive: true,
});

const knownFaultQuestion = (item, label, knownFaults) => ({
  title: `${item.label} has ${counted(knownFaults.length, 'known fault')}`,
  message: [
    ...knownFaults.map((known) => `“${known.description}”`),
    'Only the office can resolve a fault. It stays open, and they will see your answer.',
  ].join('\n'),
  confirmLabel: `${label} anyway`,
  cancelLabel: 'Look again',
});

function itemActions({ checklist, faults, store }, confirm, guide, item, knownFaults) {
  const drafts = () => selectDrafts(store.getState());
  const saved = () => drafts().draft?.answers[item.id]?.faults ?? [];
  // A unit can be filed behind a question, if the app is left with a Critical fault in it.
  const isFiled = () => !drafts().draft?.units.some(({ vehicle }) => vehicle.id === item.vehicle.id);
  const ownFault = () => saved().find((fault) => !fault.repeat_of);
  const moveOn = () => guide.moveOnFrom(item, knownFaults);

  /** A Pass or N/A. Resolves with false if the driver thinks better of it. */
  async function clear(value, reading) {
    const { draft, forms } = drafts();
    const label = ANSWER_LABELS[value];
    const hasWritten = saved().some((fault) => fault.worse !== false) || formsOn(item, formsPutAside(forms, null))[0];
    if (hasWritten && !(await confirm(removalQuestion(item, label)))) return false;
    const isNewAnswer = draft?.answers[item.id]?.value !== value;
    if (knownFaults.length > 0 && isNewAnswer && !(await confirm(knownFaultQuestion(item, label, knownFaults)))) {
      return false;
    }
    if (isFiled()) return true;
    checklist.answer(item.id, value, reading);
    moveOn();
    return true;
  }

  /** Opens the driver's own new fault if they have saved one, so that Fail twice is not two faults. */
  function fail(reading = drafts().draft?.answers[item.id]?.reading) {
    const mine = ownFault();
    const isOutside = reading !== undefined && judgeReading(item, reading) === 'fail';
    if (mine) faults.openSaved(item, mine);
    else faults.open(item.id, isOutside ? { description: failedReadingWords(item, reading) } : {});
    const { forms, openForm } = drafts();
    if (isOutside) faults.edit(openForm, { description: restatedReading(item, reading, forms[openForm].description) });
  }

  return {
    choose: (value) => (value === 'fail' ? fail() : clear(value)),
    addFault: () => faults.open(item.id),
    editFault: (fault) => faults.openSaved(item, fault),
    finishFault: (key) => faults.open(key),
    worse: (known) => faults.openWorse(item, known),
    input: (changes) => checklist.input(item.id, changes),

    async stillThere(known) {
      const isWorse = (report) => report.repeat_of === known.id && report.worse !== false;
      const hasWritten = [...saved(), ...formsOn(item, formsPutAside(drafts().forms, null))].some(isWorse);
      if (hasWritten && !(await confirm(removalQuestion(item, 'Still there')))) return;
      if (isFiled()) return;
      faults.stillThere(known, { item });
      moveOn();
    },

    /** The reading decides. One that passes is still kept on an item whose faults the driver keeps. */
    async enterReading(reading) {
      checklist.input(item.id, { typed: asTyped(reading) });
      const passes = judgeReading(item, reading) === 'pass';
      if (passes && ((await clear('pass', reading)) || saved().length === 0)) return;
      checklist.answer(item.id, 'fail', reading);
      const words = ownFault()?.description;
      const isMisstated = !passes && words && restatedReading(item, reading, words) !== words;
      if (saved().length === 0 || isMisstated) fail(reading);
      else moveOn();
    },
  };
}

/** The run's `answers` and `inputs`, and its `unsaved` fault forms, for a list to hand to its rows. */
export function useItemStates() {
  const { answers, inputs } = useDraft(
    ({ draft }) => ({ answers: draft?.answers, inputs: draft?.inputs }),
    shallowEqual,
  );
  const unsaved = useDraft(({ forms, openForm }) => formsPutAside(forms, openForm), isSameForms);
  return { answers: answers ?? NONE, inputs: inputs ?? NONE, unsaved };
}

/**
 * The ways to change an item's answer. Whatever would remove a fault, or pass over a known one, asks first. They
 * outlast an answer, so that only the buttons that change are drawn again.
 */
export default function useChecklistItem({ item, answer, input, guide }, knownFaults) {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const actions = useMemo(
    () => itemActions(runtime, confirm, guide, item, knownFaults),
    [runtime, confirm, guide, item, knownFaults],
  );
  return { actions, lacksPhoto: owesPhoto(item, answer, input), lacksReading: owesReading(item, answer) };
}
