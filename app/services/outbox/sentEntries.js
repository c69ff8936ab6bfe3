import { itemId } from './workItems';

// What is kept of an item that the server has stored, and how it is queued again. The second time, nothing is asked
// for: a shift that began, or a trailer that was attached, has happened.

const HAS_HAPPENED = { started_offline: true };

const ON_A_FRESH_QUEUE = { attempted: false, failures: 0, problem: null, resent: true };

/** A shift's entry comes from its local record, since the phone may have heard of it by several routes. */
export function startEntry(shift) {
  const { id, account, prestart_id, start_at, location_available, vehicle_id, registration } = shift;
  const item = {
    id: itemId('shift_start', id),
    account,
    kind: 'shift_start',
    subject: id,
    needs: [itemId('prestart', prestart_id)],
    body: { client_id: id, prestart_id, start_at, location_available, ...HAS_HAPPENED },
    vehicle: { id: vehicle_id, registration },
    created_at: start_at,
  };
  return { companyId: shift.company_id, item, shift };
}

function contentsOf(item, { prestarts, shifts, defects }, answer) {
  const { kind, subject, body } = item;
  if (kind === 'photo') return { item };
  if (kind === 'fault') return { item, defects: [defects[subject]] };
  if (kind === 'prestart') {
    return {
      item: { ...item, body: { ...body, shift: undefined } },
      prestart: prestarts[subject],
      defects: Object.values(defects).filter((defect) => defect.prestart_id === subject),
    };
  }
  // The rest are a shift's start and its facts. The server takes a fact that only repeats another without storing it.
  const isStoredFact = answer.shift.facts?.some(({ id }) => id === body.client_id) ?? kind !== 'shift_start';
  const resent =
    kind === 'trailer_attach'
      ? { ...item, id: itemId(kind, body.client_id), body: { ...body, ...HAS_HAPPENED } }
      : item;
  return isStoredFact ? { item: resent, shift: shifts[subject] } : null;
}

/**
 * The sent log's entry for an item, or null if it needs none.
 * @param {object} localRecords as they are before the server's answer is merged in
 */
export function sentEntry(item, localRecords, answer) {
  const { prestarts, shifts, defects } = localRecords;
  const record = prestarts[item.subject] ?? shifts[item.subject] ?? defects[item.subject];
  const contents = record && contentsOf(item, localRecords, answer);
  return contents ? { companyId: record.company_id, ...contents } : null;
}

/** At one instant, a pre-start comes before its shift, and both come before what is added to them. */
const rankOf = ({ kind }) => ({ prestart: 0, shift_start: 1 })[kind] ?? 2;

const asTheyHappened = ({ item: a }, { item: b }) =>
  Date.parse(a.created_at) - Date.parse(b.created_at) || rankOf(a) - rankOf(b);

/** A start that carries its end is never taken for a running shift. An end that needs a correction goes by itself. */
function withItsEnd({ item: start, shift }, entries) {
  const end = entries.find(({ item }) => item.id === itemId('shift_end', shift.id))?.item.body;
  return end?.end_odometer >= shift.given_start_odometer ? { ...start, body: { ...start.body, end } } : start;
}

/**
 * The work that entries stand for, in the order that it happened, as `workRequeued` takes it.
 * @param {string[]} photoNames the photos that are still on the phone
 */
export function workToResend(entries, photoNames) {
  const unique = [...new Map(entries.map((entry) => [entry.item.id, entry])).values()].sort(asTheyHappened);
  const itemOf = (entry) => (entry.item.kind === 'shift_start' ? withItsEnd(entry, unique) : entry.item);
  const withPhotosLeft = (record) => ({
    ...record,
    kept_photos: record.kept_photos?.filter((name) => photoNames.includes(name)),
  });
  return {
    items: unique.map((entry) => ({ ...itemOf(entry), ...ON_A_FRESH_QUEUE })),
    prestarts: unique.flatMap(({ prestart }) => prestart ?? []).map(withPhotosLeft),
    shifts: unique.flatMap(({ shift }) => shift ?? []),
    defects: unique.flatMap(({ defects }) => defects ?? []).map(withPhotosLeft),
  };
}
