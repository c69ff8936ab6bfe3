import {
  ANSWER_LABELS,
  formatReading,
  isDelayed,
  meterName,
  owedBy,
  rangeWords,
  readingWords,
  sectionsOf,
  SHIFT_REFUSALS,
  WORDS,
} from '@prestart/domain';

import { statusLook } from '../../constants/statuses';
import { driveOrTow } from '../combination';
import { duration } from '../durations';
import { prestartMarks } from '../recordMarks';
import { notice, photosOf, present } from './blocks';
import { titleFor } from './context';
import { repairsBlock } from './faults';

const NOT_CHECKED = { label: 'Not checked', tone: 'neutral' };
const LACKS = { reading: 'No reading was given', photo: 'No photo was taken' };

/** When and how a check was done. */
export function checkSummary(prestart, context) {
  const { when, isAdmin } = context;
  const { submitted_at, received_at, shift_refused, status, odometer, meter } = prestart;
  return {
    type: 'summary',
    id: prestart.id,
    icon: 'clipboard-outline',
    title: titleFor('Pre-start check', prestart, context),
    subtitle: `${prestart.template_name}, version ${prestart.template_version}`,
    marks: prestartMarks(prestart, isAdmin),
    values: present([
      ['Begun', when(prestart.started_at)],
      ['Submitted', when(submitted_at)],
      received_at && isDelayed(submitted_at, received_at) && ['Reached the office', when(received_at)],
      ['Time taken', duration(prestart.duration_ms)],
      odometer != null && [meterName(meter), formatReading(odometer, meter)],
      !prestart.declared && ['Driver’s declaration', 'Not made'],
    ]),
    notices: present([
      status === 'unfit' &&
        notice('unfit', 'error', {
          message: `A Critical fault was found, so the vehicle was unfit to ${driveOrTow(prestart)}.`,
        }),
      !prestart.shift &&
        notice('no shift', shift_refused && status !== 'unfit' ? 'warning' : 'neutral', {
          title: prestart.towed ? 'Not towed on a shift' : 'No shift started',
          message: status === 'unfit' ? undefined : SHIFT_REFUSALS[shift_refused],
        }),
    ]),
  };
}

/** An entry of `answers` or `unanswered` carries its item's fields too. */
function answerEntry(answer, defects) {
  const { item_id, label, value, reading, note } = answer;
  const faults = defects.filter((defect) => defect.item_id === item_id);
  const owed = value ? owedBy(answer, { ...answer, faults }) : [];
  return {
    id: item_id,
    label,
    mark: value ? statusLook('answer', value) : NOT_CHECKED,
    reading: reading == null ? undefined : readingWords(answer, reading),
    details: present([rangeWords(answer) && `Must be ${rangeWords(answer)}`, ...owed.map((part) => LACKS[part])]),
    note,
    photos: photosOf(answer),
  };
}

/** Every item of the checklist as it was that day, in its order. */
function answersBlock(prestart, context) {
  const { answers, unanswered = [], defects } = prestart;
  const counts = Object.entries(ANSWER_LABELS).map(
    ([value, label]) => `${answers.filter((answer) => answer.value === value).length} ${label}`,
  );
  const inOrder = [...answers, ...unanswered].sort((a, b) => (a.position ?? 0) - (b.position ?? 0));
  return {
    type: 'answers',
    id: `answers ${prestart.id}`,
    title: titleFor('Answers', prestart, context),
    subtitle: present([...counts, unanswered.length > 0 && `${unanswered.length} not checked`]).join(' · '),
    reference: `${prestart.registration}, ${context.when(prestart.submitted_at)}`,
    sections: sectionsOf(inOrder).map(({ name, items }) => ({
      name,
      answers: items.map((answer) => answerEntry(answer, defects)),
    })),
  };
}

const declarationBlock = (prestart, context) =>
  prestart.declared && {
    type: 'statement',
    id: `declaration ${prestart.id}`,
    title: titleFor('Driver’s declaration', prestart, context),
    sentences: present([WORDS.declaration, prestart.repairs_signed && WORDS.repairsDeclaration]),
    signature: `${prestart.driver_name}, ${context.when(prestart.submitted_at)}`,
  };

/** What the driver was shown, answered and declared. */
export const checkDetail = (prestart, context) =>
  [repairsBlock, answersBlock, declarationBlock].map((block) => block(prestart, context));
