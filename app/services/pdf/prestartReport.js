import { ANSWER_LABELS, groupDigits, sectionsOf, SHIFT_REFUSALS, WORDS } from '@prestart/domain';

// With their extensions, so that the benchmark can load this file in Node.
import { markup } from './markup.js';
import { statusLook } from '../../constants/statuses.js';
import { companyTime } from '../../utils/companyTime.js';

function tag(kind, value) {
  const { label, tone } = statusLook(kind, value);
  return markup`<span class="tag ${tone}">${label}</span>`;
}

const typed = (text) => markup`<p class="typed" dir="auto">${text}</p>`;
const name = (text) => markup`<bdi>${text}</bdi>`;
const notice = (text, tone = 'warning') => markup`<p class="notice ${tone}">${text}</p>`;

function shiftFacts({ shift }, when) {
  if (!shift) return [['Shift', 'None started']];
  return [
    ['Shift started', when(shift.start_at)],
    [shift.status === 'auto_closed' ? 'Shift auto-closed' : 'Shift ended', when(shift.end_at) ?? 'Still under way'],
    ['End odometer', shift.end_odometer == null ? null : groupDigits(shift.end_odometer)],
  ];
}

function facts(prestart, when) {
  const all = [
    ['Driver', name(prestart.driver_name)],
    [
      'Vehicle',
      markup`${name(prestart.registration)}${prestart.vehicle_name ? [', ', name(prestart.vehicle_name)] : ''}`,
    ],
    ['Checklist', markup`${name(prestart.template_name)}, version ${prestart.template_version}`],
    ['Check started', when(prestart.started_at)],
    ['Submitted', when(prestart.submitted_at)],
    ['Odometer', groupDigits(prestart.odometer)],
    ...shiftFacts(prestart, when),
  ];
  return markup`<dl>${all.map(([label, value]) => value != null && markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`;
}

function notices({ status, shift, shift_refused, received_at, flags }) {
  return [
    status === 'unfit' && notice('A Critical fault was found, so the vehicle was unfit to drive.', 'error'),
    status !== 'unfit' && !shift && shift_refused && notice(`No shift started. ${SHIFT_REFUSALS[shift_refused]}`),
    !received_at && notice('This copy was made on the driver’s phone, before the office had received the record.'),
    flags?.includes('clock') && notice('The phone’s clock was wrong, so the time shown is when the record arrived.'),
  ];
}

function thumbnails({ photo_paths: paths = [], photo_count: count = 0 }, photos) {
  const slots = Array.from({ length: Math.max(paths.length, count) }, (_, index) => {
    const source = photos.get(paths[index]);
    if (source) return markup`<img src="${source}" alt="Photo ${index + 1}">`;
    return markup`<p class="quiet">${paths[index] ? 'Photo could not be loaded' : 'Photo not uploaded yet'}</p>`;
  });
  return slots.length > 0 && markup`<div class="photos">${slots}</div>`;
}

function fault(defect, when, photos) {
  const step = (verb, at, who) => at && markup`${verb} ${when(at)}${who ? [' by ', name(who)] : ''}. `;
  return markup`<div class="card">
<div class="title"><h3>${name(defect.item_label)}</h3>
${tag('severity', defect.severity)}${tag('defect', defect.status)}</div>
${typed(defect.description)}
${thumbnails(defect, photos)}
<p class="quiet">${[
    step(defect.repeat_of ? 'Known fault, reported again' : 'Reported', defect.created_at),
    step('Acknowledged', defect.acknowledged_at, defect.acknowledged_by_name),
    step('Resolved', defect.resolved_at, defect.resolved_by_name),
  ]}</p>
${defect.resolution_note ? [markup`<p class="quiet">Resolution</p>`, typed(defect.resolution_note)] : ''}
</div>`;
}

const repair = ({ item_label, description, resolution_note }) => markup`<div class="card">
<h3>${name(item_label ?? 'Reported during a shift')}</h3>${typed(description)}
<p class="quiet">Repair</p>${typed(resolution_note)}</div>`;

const answerRow = ({ label, value, note }) => markup`<tr class="${value ?? 'unchecked'}">
<td>${name(label)}${note ? markup`<div class="quiet">${typed(note)}</div>` : ''}</td>
<td class="answer">${ANSWER_LABELS[value] ?? 'Not checked'}</td></tr>`;

/** The table's heading repeats on every page, so a loose sheet still says which check it is from. */
function checklist({ answers, unanswered = [], registration, submitted_at }, when) {
  const counts = Object.entries(ANSWER_LABELS).map(
    ([value, label]) => `${answers.filter((answer) => answer.value === value).length} ${label}`,
  );
  if (unanswered.length > 0) counts.push(`${unanswered.length} not checked`);
  const sections = sectionsOf([...answers, ...unanswered]).map((section) => [
    markup`<tr class="section"><th colspan="2">${name(section.name)}</th></tr>`,
    section.items.map(answerRow),
  ]);
  return markup`<h2>Answers <span class="quiet">${counts.join(' · ')}</span></h2>
<table><thead><tr><th>${name(registration)}, ${when(submitted_at)}</th><th class="answer">Answer</th></tr></thead>
<tbody>${sections}</tbody></table>`;
}

function fileTitle(registration, date) {
  const safe = registration.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-').replace(/^-|-$/g, '');
  return `prestart_${safe || 'vehicle'}_${date}`;
}

/**
 * A pre-start as a page to print, without its styles.
 * @param {object} prestart in the API's detail shape
 * @param {object} context
 * @param {{name: string, timezone: string, utc_offsets: object[]}} context.company
 * @param {Map<string, string>} context.photos data URIs by photo path
 * @returns {{title: string, html: string}} `title` is the file's name without `.pdf`
 */
export function prestartReport(prestart, { company, photos }) {
  const { date, dateTime, zoneLabel } = companyTime(company);
  const zone = zoneLabel(prestart.submitted_at);
  // A time on the other side of a clock change carries its own offset.
  const when = (time) => time && `${dateTime(time)}${zoneLabel(time) === zone ? '' : ` ${zoneLabel(time)}`}`;
  const title = fileTitle(prestart.registration, date(prestart.submitted_at));
  const { defects, repairs_seen: repairs = [] } = prestart;
  const page = markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title></head><body>
<header><div><p class="company">${name(company.name)}</p><h1>Pre-start check: ${name(prestart.registration)}</h1></div>
${tag('prestart', prestart.status)}</header>
${facts(prestart, when)}
<p class="quiet">Times are in ${zone}.</p>
${notices(prestart)}
<h2>Faults <span class="quiet">${defects.length || 'None'} reported</span></h2>
${defects.map((defect) => fault(defect, when, photos))}
${repairs.length > 0 && [markup`<h2>Repairs shown to the driver</h2>`, repairs.map(repair)]}
${checklist(prestart, when)}
<div class="closing">${
    prestart.declared
      ? markup`<h2>Driver’s declaration</h2><p>“${WORDS.declaration}”</p>
<p class="quiet">${name(prestart.driver_name)}, ${when(prestart.submitted_at)}</p>`
      : ''
  }<p class="quiet">Record ${prestart.id}</p></div>
</body></html>`;
  return { title, html: page.source };
}
