import { faultSchema, SPANS } from '@prestart/domain';

import { unitUpdates } from './draftUpdates';
import { formsPutAside, itemsOf, repairsReached, savedFaults, stillToAnswer, unfitUnits } from './draftView';
import {
  answered,
  draftAged,
  draftBegun,
  draftChanged,
  draftDiscarded,
  inputChanged,
  selectDrafts,
  unitChanged,
} from '../../redux/draftsSlice';
import { workRecorded } from '../../redux/events';
import { selectAccount, selectMe } from '../../redux/sessionSlice';
import { faultWork, prestartWork } from '../outbox/workItems';

/** The signed-in driver's one draft, from its first tap to the queue. Every change is saved as it is made. */
export function createChecklist({ store, save, clock, outbox, shifts, faults, newId }) {
  const state = () => store.getState();
  const drafts = () => selectDrafts(state());
  const act = (action, payload) => store.dispatch(action({ account: selectAccount(state()), ...payload }));
  const contextOf = ({ vehicle }) => ({ me: selectMe(state()), vehicle, at: clock.nowIso() });
  const truckOf = (draft) => draft.units.find(({ id }) => id === draft.id);

  function newUnit({ vehicle: { id, registration, name, towed, meter, repairs }, template, odometer }) {
    return { id: newId(), vehicle: { id, registration, name, towed, meter }, template, odometer, repairs };
  }

  /** A draft over 12 hours old keeps the faults that the driver wrote, and asks for its other answers again. */
  function expireDraftAnswers() {
    const { draft } = drafts();
    if (draft && clock.now() - Date.parse(draft.started_at) > SPANS.draftLife) act(draftAged, { at: clock.nowIso() });
  }

  /** Queues a unit's pre-start, and takes the unit out of the draft. */
  function file(unit, context, { declared, start }) {
    const { draft } = drafts();
    const check = { ...draft, ...unit, items: itemsOf(draft, unit), spent_ms: draft.spent_ms[unit.vehicle.id] ?? 0 };
    const work = prestartWork(context, { ...check, declared }, start);
    const prestart = {
      ...work.prestart,
      run_id: draft.id,
      left_behind: draft.left_behind,
      ...(unit.id !== draft.id && { towed: true, joins: draft.joins }),
      ...(work.prestart.status === 'unfit' ? { shift_refused: 'vehicle_unfit' } : { next_shift_id: start?.client_id }),
    };
    act(workRecorded, { ...work, prestart, closesUnit: unit.id });
    return { ...work, prestart };
  }

  /** Files a unit that holds a Critical fault, with its other items not checked. Complete forms go along. */
  function fileUnfit(unit) {
    for (const { key, ...form } of formsPutAside(drafts().forms, null)) {
      if (!form.answer_id || form.vehicle.id !== unit.vehicle.id) continue;
      const replaces = (fault) =>
        fault.client_id === form.client_id || (form.repeat_of && fault.repeat_of === form.repeat_of);
      // An edit that was never saved adds its words and photos, but can't lower a Critical.
      const isCritical = savedFaults(drafts().draft, unit).find(replaces)?.severity === 'critical';
      const merged = isCritical ? { ...form, severity: 'critical' } : form;
      if (faultSchema.isValidSync(merged)) faults.keep(key, merged);
    }
    file({ ...unit, repairs: repairsReached(drafts().draft, unit) }, contextOf(unit), { declared: false });
  }

  /** Takes a unit out of the draft unfinished. The office still gets its faults. */
  function abandon(unit) {
    const { draft } = drafts();
    if (unfitUnits(draft).some(({ id }) => id === unit.id)) {
      fileUnfit(unit);
      act(draftChanged, { changes: { left_behind: [...draft.left_behind, unit.vehicle.registration] } });
      return;
    }
    const reports = savedFaults(draft, unit).map((fault) => faultWork(contextOf(unit), fault));
    act(workRecorded, {
      items: reports.flatMap((work) => work.items),
      defects: reports.flatMap((work) => work.defects),
      closesUnit: unit.id,
    });
  }

  /** @returns {Promise<{id: string, saved: boolean}|null>} the run's id, or null if there was no unit to abandon */
  async function abandonAll(units) {
    if (units.length === 0) return null;
    const { id } = drafts().draft;
    units.forEach(abandon);
    act(draftChanged, { changes: { section: stillToAnswer(drafts().draft)[0]?.sectionIndex ?? 0 } });
    outbox.drain();
    return { id, saved: await save() };
  }

  /** Ends the draft unfinished, and sends its faults by themselves. */
  const sendFaults = () => abandonAll(drafts().draft?.units ?? []);

  /** Files each unit that holds a saved Critical fault. The run goes on without a trailer, but not without its truck. */
  function reportNow() {
    const { draft } = drafts();
    const unfit = unfitUnits(draft);
    return abandonAll(unfit.some(({ id }) => id === draft.id) ? draft.units : unfit);
  }

  /** Files the truck's pre-start. Gives a function that asks for its shift, and resolves once that is decided. */
  function fileTruck(truck, locationAvailable) {
    const { draft } = drafts();
    const context = contextOf(truck);
    const unfit = unfitUnits(draft).includes(truck);
    // A request inside the pre-start can't name trailers, or be taken back once tried if the phone would refuse it.
    const requestsShift =
      !unfit &&
      draft.units.length === 1 &&
      !shifts.mayBeRefused(context, { vehicle_id: truck.vehicle.id, submitted_at: context.at });
    const start = requestsShift ? { client_id: newId(), location_available: locationAvailable } : null;
    const { items, prestart } = file(truck, context, { declared: true, start });
    if (start) return () => shifts.settleStart(context, items[0], truck.id, start);
    return () => (unfit ? outbox.drain() : shifts.start(prestart, { locationAvailable }));
  }

  return {
    expireDraftAnswers,
    reportNow,
    sendFaults,

    /**
     * Starts a draft in place of any other, whose faults are sent. The truck and each of `trailers` is
     * `{vehicle, template, odometer}`, with a vehicle of useFleet's. A run that `joins` a shift has no truck.
     * `leftBehind` has the registrations of unfit trailers that may still be coupled.
     */
    begin({ trailers = [], leftBehind = [], joins, ...truck }) {
      sendFaults();
      const units = [...(joins ? [] : [truck]), ...trailers].map(newUnit);
      const at = clock.nowIso();
      const blank = { answers: {}, inputs: {}, spent_ms: {}, left_behind: leftBehind, section: 0 };
      const id = joins ? newId() : units[0].id;
      act(draftBegun, { draft: { ...blank, id, units, joins, started_at: at, touched_at: at } });
      return save();
    },

    /** Adds a trailer to the run and shows its first section. The unit that it `replaces` is left behind. */
    addTrailer(trailer, replaces) {
      const { draft } = drafts();
      if (!draft) return;
      const unit = newUnit(trailer);
      const left_behind = draft.left_behind.filter((registration) => registration !== unit.vehicle.registration);
      act(draftChanged, { changes: { units: [...draft.units, unit], left_behind } });
      abandonAll(draft.units.filter(({ id }) => id === replaces));
      act(draftChanged, { changes: { section: itemsOf(drafts().draft, unit)[0].sectionIndex } });
    },

    leaveBehind: (unitId) => abandonAll((drafts().draft?.units ?? []).filter(({ id }) => id === unitId)),

    /** Brings the draft up to date with useFleet's vehicles and checklists. */
    update({ vehicles, templates }) {
      for (const unit of drafts().draft?.units ?? []) {
        const vehicle = vehicles.find(({ id }) => id === unit.vehicle.id);
        if (!vehicle) continue;
        const { changes, staleFaults } = unitUpdates(drafts(), unit, vehicle, templates);
        staleFaults.forEach(faults.remove);
        if (Object.keys(changes).length > 0) act(unitChanged, { id: unit.id, changes });
      }
    },

    /** Pass or N/A takes the place of the item's faults. A Fail counts once a fault is saved through a form. */
    answer: (id, value, reading) => act(answered, { id, value, reading, at: clock.nowIso() }),

    /** For an answer's `note`, and a reading as it is `typed`. */
    input: (id, changes) => act(inputChanged, { id, changes }),

    showSection: (section) => act(draftChanged, { changes: { section } }),

    setOdometer: (unitId, odometer) => act(unitChanged, { id: unitId, changes: { odometer } }),

    /** Throws the draft away, except that a Critical fault is filed. */
    async discard() {
      reportNow();
      act(draftDiscarded);
      await save();
    },

    /**
     * Files a complete draft, a pre-start for each unit, and asks for its shift. It resolves as soon as they are
     * saved; the truck's local record is `starting` until `settled`, when it has a `shift` or a `shift_refused`.
     * @returns {Promise<{id: string, saved: boolean, settled: Promise}|null>} null if there is no complete draft
     */
    async submit({ locationAvailable }) {
      expireDraftAnswers();
      const { draft } = drafts();
      if (!draft || stillToAnswer(draft).length > 0) return null;
      const truck = truckOf(draft);
      const setOff = truck ? fileTruck(truck, locationAvailable) : () => shifts.attachTrailers(draft.id);
      for (const unit of draft.units) if (unit !== truck) file(unit, contextOf(unit), { declared: true });
      const settled = setOff();
      return { id: draft.id, saved: await save(), settled };
    },
  };
}
