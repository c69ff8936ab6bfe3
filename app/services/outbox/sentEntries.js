import { itemId } from './workItems';

// What is kept of an item that the server has stored, and how it is queued again. The second time, nothing is asked
// for: a shift that began, or a trailer that was attached, has happened.

const ON_A_FRESH_QUEUE = { attempted: false, failures: 0, problem: null, resent: true };

/** The server, and not the queue, says whether these happened, and the phone may hear of one by several routes. */
const KINDS_FROM_SHIFT = ['shift_start', 'trailer_attach'];

/** The entries for a local shift's start, and for each trailer that joined it. */
export function entriesOfShift(shift) {
  const entry = (kind, { id, prestart_id, vehicle_id, registration }, at, fields, needs = []) => ({
    companyId: shift.company_id,
    shift,
    item: {
      id: itemId(kind, id),
      account: shift.account,
      kind,
      subject: shift.id,
      needs: [itemId('prestart', prestart_id), ...needs],
      body: { client_id: id, prestart_id, ...fields, started_offline: true },
      vehicle: { id: vehicle_id, registration },
      created_at: at,
    },
  });
  const { start_at, location_available, facts } = shift;
  const start = entry('shift_start', shift, start_at, { start_at, location_available });
  const attach = (fact) => entry('trailer_attach', fact, fact.at, { attached_at: fact.at }, [start.item.id]);
  return [start, ...facts.filter(({ kind }) => kind === 'attach').map(attach)];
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
  if (KINDS_FROM_SHIFT.includes(kind)) return null;
  // The rest are facts of a shift. The server takes one that only repeats another without storing it.
  const isStored = answer.shift.facts?.some(({ id }) => id === body.client_id) ?? true;
  return isStored ? { item, shift: shifts[subject] } : null;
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
  return end && !(end.end_odometer < shift.given_start_odometer) ? { ...start, body: { ...start.body, end } } : start;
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
