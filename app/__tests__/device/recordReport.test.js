import { recordReport } from '../../services/pdf/recordReport';
import { modelOf, sampleCompany, samplePrestart } from '../../test-utils/samplePrestart';

const PIXEL = 'data:image/jpeg;base64,AAAA';

function report(prestart, company = sampleCompany) {
  const photos = new Map(prestart.defects.flatMap((defect) => defect.photo_paths).map((path) => [path, PIXEL]));
  return recordReport(modelOf(prestart, { company }), photos);
}

const textOf = ({ html }) => html.replace(/<\/?bdi>/g, '').replace(/(<[^>]*>|\s)+/g, ' ');

test('holds who, what and when, with the zone, the readings and each fault’s status', () => {
  const prestart = samplePrestart();
  Object.assign(prestart.defects[0], {
    status: 'resolved',
    resolved_at: '2026-03-05T02:00:00.000Z',
    resolved_by_name: 'Pat Owner',
    resolution_note: 'New glass fitted',
  });
  const text = textOf(report(prestart));
  for (const expected of [
    'Test Haulage',
    'Driver Sam Lee',
    'Vehicle ABC123, Kenworth T410',
    'Heavy truck, version 3',
    'Submitted 4 Mar 2026, 06:01',
    'Finished 4 Mar 2026, 15:30',
    'Times are in Australia/Brisbane (UTC+10:00)',
    'Odometer 184,220',
    'End odometer 184,631',
    'Major Resolved Left mirror cracked',
    'Resolved 5 Mar 2026, 12:00 by Pat Owner',
    'New glass fitted',
  ]) {
    expect(text).toContain(expected);
  }
});

test('a shift that ends after the clocks change says so', () => {
  const utc_offsets = [...sampleCompany.utc_offsets, { from: '2026-03-04T00:00:00.000Z', minutes: 660 }];
  const text = textOf(report(samplePrestart(), { ...sampleCompany, timezone: 'Australia/Sydney', utc_offsets }));
  expect(text).toContain('Finished 4 Mar 2026, 16:30 Australia/Sydney (UTC+11:00)');
});

test('holds every one of 200 answers and 40 photos', () => {
  const prestart = samplePrestart({ items: 200, faults: 10 });
  const result = report(prestart);
  const text = textOf(result);
  const words = { pass: 'Pass', fail: 'Fail', na: 'N/A' };
  expect(prestart.answers.filter(({ label, value }) => !text.includes(`${label} ${words[value]}`))).toEqual([]);
  expect(result.html.split(`<img src="${PIXEL}"`)).toHaveLength(41);
});

test('whatever people typed stays text', () => {
  const typed = `</title><script>alert("x")</script> & 'Зеркало' مرآة 鏡`;
  const prestart = samplePrestart();
  const fill = (record, ...fields) => fields.forEach((field) => (record[field] = typed));
  fill(prestart, 'driver_name', 'registration', 'vehicle_name', 'template_name');
  fill(prestart.answers[0], 'section', 'label', 'note');
  fill(prestart.defects[0], 'item_label', 'description', 'resolution_note', 'resolved_by_name');
  prestart.defects[0].resolved_at = prestart.received_at;
  prestart.repairs_seen = [{ item_label: typed, description: typed, resolution_note: typed }];

  const { html } = report(prestart, { ...sampleCompany, name: typed });
  expect(html).not.toContain('<script');
  expect(html).toContain('&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt; &amp; &#39;Зеркало&#39; مرآة 鏡');
});

test.each([
  ['ABC123', 'ABC123'],
  ['AB/12 C', 'AB-12-C'],
  ['../..\\x?#%', 'x'],
  ['品川 500', '品川-500'],
  ['///', 'vehicle'],
])('names the file for %s by the company’s date', (registration, safe) => {
  expect(report({ ...samplePrestart(), registration }).title).toBe(`prestart_${safe}_2026-03-04`);
});

test('an unfit check that was cut short shows what was not checked', () => {
  const unanswered = [{ item_id: 'horn', section: 'Cab', label: 'Horn sounds' }];
  const text = textOf(report({ ...samplePrestart(), status: 'unfit', shift: null, declared: false, unanswered }));
  expect(text).toContain('unfit to drive');
  expect(text).toContain('Horn sounds Not checked');
  expect(text).toContain('No shift started');
  expect(text).not.toContain('I declare');
});

test('an item that was not checked keeps its place in the checklist', () => {
  const prestart = samplePrestart({ items: 20, faults: 0 });
  const labels = prestart.answers.map(({ label }) => label);
  prestart.unanswered = prestart.answers.splice(0, 6).map((answer) => ({ ...answer, value: undefined }));
  const text = textOf(report(prestart));
  expect(labels.toSorted((a, b) => text.indexOf(a) - text.indexOf(b))).toEqual(labels);
});

test('a fault reported during the shift is there, and it never says that there were none unless it knows', () => {
  const prestart = samplePrestart({ faults: 0 });
  expect(textOf(report(prestart))).toContain('No faults reported');

  const [fault] = samplePrestart().defects;
  prestart.shift.defects = [{ ...fault, item_label: null, prestart_id: null, shift_id: 'shift', severity: 'critical' }];
  expect(textOf(report(prestart))).toContain('1 fault Reported on shift Critical Open Left mirror cracked');

  delete prestart.shift.defects;
  expect(textOf(report(prestart))).toContain('it may have faults that are not shown');
  expect(textOf(report(prestart))).not.toContain('No faults');
});

test('a trailer whose check could not be loaded is not passed off as having no faults', () => {
  const prestart = samplePrestart({ faults: 0 });
  prestart.shift.trailers = [{ registration: 'TRL1', prestart_id: 'other', attached_at: prestart.submitted_at }];
  const text = textOf(report(prestart));
  expect(text).toContain('it may have faults that are not shown');
  expect(text).not.toContain('No faults');
});

test('says when the office does not have the record or a photo yet', () => {
  const prestart = { ...samplePrestart(), received_at: null };
  prestart.defects[0].photo_paths.pop();
  const text = textOf(report(prestart));
  expect(text).toContain('As at 5 Mar 2026, 10:00, the office has not received all of this record');
  expect(text.match(/Photo not uploaded yet/g)).toHaveLength(1);
});
