import { calendarDay, formatReading, isDelayed, SEVERITY_LABELS, stepTitle } from '@prestart/domain';

import { companyTime } from '../companyTime';
import { counted } from '../counted';
import { defectMarks, prestartMarks } from '../recordMarks';
import { placeOf } from '../vehicleFaults';
import { fileName, notice, photosOf, present } from './blocks';
import { flagNotices } from './flags';
import { statusLook } from '../../constants/statuses';

// A fault, and a vehicle's history, as models for paper. They may span clock changes, so times carry no one offset.

function stepDetails(step, report, fault) {
  if (report) return [!step.worse && SEVERITY_LABELS[report.reported_severity], ...report.flags.map(flagLabel)];
  if (step.step !== 'resolved') return [];
  return [fault.repaired_by && `work by ${fault.repaired_by}`, fault.job_ref && `job ${fault.job_ref}`];
}

const flagLabel = (flag) => statusLook('flag', flag).label;

/** Every report and decision, with its words and photos. The steps with no id are the deliveries of its alerts. */
function stepsOf(fault, when) {
  const reports = new Map([fault, ...fault.repeats].map((report) => [report.id, report]));
  return fault.timeline
    .filter((step) => step.id)
    .map((step) => {
      const report = reports.get(step.id);
      const text = present([
        when(step.at),
        stepTitle(step) ?? step.step,
        step.who,
        ...stepDetails(step, report, fault),
        isDelayed(step.at, step.received_at) && `reached the office ${when(step.received_at)}`,
      ]).join(' · ');
      return { text, note: step.note, photos: photosOf(report ?? step) };
    });
}

const wholeFault = (fault, when, details = []) => ({
  id: fault.id,
  title: placeOf(fault),
  details: present([...details, fault.follows && 'Follows an earlier fault']),
  marks: defectMarks(fault, true),
  photos: photosOf({}),
  steps: stepsOf(fault, when),
});

const unlistedNotice = (count) =>
  notice('unlisted', 'warning', {
    title: `This leaves out ${counted(count, 'earlier step')}`,
    message: "The vehicle's history has them all.",
  });

const footnote = ({ company, now }) =>
  `As at ${companyTime(company).dateTime(now)}. Times are local to ${company.timezone}.`;

/**
 * @param {object} fault as an admin reads it, with its `repeats` and `timeline`
 * @param {{company: object, now: number}} reader
 */
export function faultModel(fault, reader) {
  const { dateTime, date } = companyTime(reader.company);
  const { registration, current_registration, vehicle_name, created_at } = fault;
  return {
    fileName: fileName('fault', registration, date(created_at)),
    head: {
      company_name: fault.company_name ?? reader.company.name,
      title: 'Fault',
      registration,
      marks: defectMarks(fault, true).slice(0, 2),
      values: present([
        ['Vehicle', present([registration, vehicle_name]).join(', ')],
        ['First reported', dateTime(created_at)],
        current_registration !== registration && ['Now registered as', current_registration],
      ]),
    },
    blocks: [
      ...flagNotices([fault, ...fault.repeats].flatMap((report) => report.flags)),
      ...(fault.unlisted_steps > 0 ? [unlistedNotice(fault.unlisted_steps)] : []),
      { type: 'faults', id: 'faults', title: 'Reports and decisions', faults: [wholeFault(fault, dateTime)] },
    ],
    footnotes: [footnote(reader), `Record ${fault.id}`],
  };
}

function rangeInWords({ from, to }) {
  if (from && to) return `${calendarDay(from)} to ${calendarDay(to)}`;
  return (from && `From ${calendarDay(from)}`) || (to && `To ${calendarDay(to)}`) || 'All dates';
}

/** By a check's id, the numbers of the faults that it reported. */
function faultNumbers(faults) {
  const numbers = new Map();
  faults.forEach((fault, index) => {
    for (const { prestart_id } of [fault, ...fault.repeats]) {
      numbers.set(prestart_id, [...(numbers.get(prestart_id) ?? []), `Fault ${index + 1}`]);
    }
  });
  return numbers;
}

/** A line for each check, then each fault in full. A record made under another registration says so. */
export function historyModel({ vehicle, checks, faults }, range, reader) {
  const { dateTime, date } = companyTime(reader.company);
  const numbers = faultNumbers(faults);
  const formerly = ({ registration }) => registration !== vehicle.registration && `as ${registration}`;
  function lineOf(check) {
    const [result, ...flags] = prestartMarks(check, true);
    const notes = present([...(numbers.get(check.id) ?? []), ...flags.map(({ label }) => label), formerly(check)]);
    const reading = check.odometer == null ? '' : formatReading(check.odometer, check.meter);
    return { cells: [dateTime(check.submitted_at), check.driver_name, reading, notes.join(', ')], mark: result };
  }
  return {
    fileName: fileName('history', vehicle.registration, range.to ?? date(reader.now)),
    head: {
      company_name: reader.company.name,
      title: 'Vehicle history',
      registration: vehicle.registration,
      marks: [],
      values: [
        ['Vehicle', present([vehicle.registration, vehicle.name]).join(', ')],
        ['Dates', rangeInWords(range)],
        ['Holds', `${counted(checks.length, 'check')}, ${counted(faults.length, 'fault')}`],
      ],
    },
    blocks: [
      {
        type: 'lines',
        id: 'checks',
        title: checks.length > 0 ? 'Pre-start checks' : 'No pre-start checks',
        columns: ['Submitted', 'Driver', 'Reading', 'Faults and flags', 'Result'],
        lines: checks.map(lineOf),
      },
      {
        type: 'faults',
        id: 'faults',
        title: faults.length > 0 ? 'Faults' : 'No faults',
        subtitle: faults.length > 0 && 'Each that was unresolved on any of these dates, as it stands now',
        faults: faults.map((fault, index) => {
          const entry = wholeFault(fault, dateTime, [formerly(fault)]);
          return { ...entry, title: `Fault ${index + 1}: ${entry.title}` };
        }),
      },
    ],
    footnotes: [footnote(reader)],
  };
}
