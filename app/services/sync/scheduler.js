import { isAdminRole, MINUTE, SECOND } from '@prestart/domain';

import { RECORDS, RESOURCE } from '../../constants/resources';
import { localRecordsPruned } from '../../redux/localRecordsSlice';
import { selectActiveShift } from '../../redux/selectors';
import { selectAccount, selectMe } from '../../redux/sessionSlice';
import { oneAtATime } from '../../utils/oneAtATime';
import { templatesQuery, VEHICLES_KEY, vehiclesQuery } from '../reads/fleetQueries';
import { fleetView } from '../reads/fleetView';
import { ofResources, createReadCache } from '../reads/readCache';

const REFRESH_EVERY = 5 * MINUTE;
const ASK_ABOUT_REPAIRS_EVERY = 30 * SECOND;
const TIDY_AFTER = 30 * SECOND;
const SAVE_AGAIN_AFTER = 5 * SECOND;

/** Decides when the queue drains and the reads refresh: at launch, sign-in, foreground, and when signal returns. */
export function createScheduler(parts) {
  const { store, save, clock, timers, clients, connection, outbox, shifts, checklist, faults, report } = parts;
  const state = () => store.getState();
  const finishSignOuts = oneAtATime(parts.finishSignOuts);
  let account = selectAccount(state());
  let reads = createReadCache(parts.keyValueStore, account);
  let inFront = true;
  let subscriptions = [];

  async function tidy() {
    const { outbox: items, drafts } = state();
    const forms = Object.values(drafts).flatMap((ownDrafts) => Object.values(ownDrafts.forms));
    const busyIds = [
      ...items.flatMap((item) => [item.subject, item.body.prestart_id]),
      ...forms.map((form) => form.shift_id),
    ];
    store.dispatch(localRecordsPruned({ now: clock.now(), busyIds }));
    await Promise.all([parts.photos.sweep(), reads.prune()]).catch(report);
  }

  let tidiedAt = null;
  function tidyDaily() {
    const today = clock.nowIso().slice(0, 10);
    if (tidiedAt !== today) timers.after('tidy', TIDY_AFTER, tidy);
    tidiedAt = today;
  }

  async function refreshFleet() {
    const source = { api: clients.forAccount(account), store, clock };
    const load = (query) => reads.client.fetchQuery(query(source));
    await Promise.all([load(vehiclesQuery), load(templatesQuery)]);
  }

  const refresh = oneAtATime(async () => {
    if (!account || parts.isStopped()) return;
    timers.after('refresh', REFRESH_EVERY, () => inFront && refresh());
    const results = await Promise.allSettled([
      parts.refreshProfile(),
      reads.reload(() => true),
      selectMe(state()).member && refreshFleet(),
    ]);
    if (results.every((result) => result.status === 'fulfilled')) tidyDaily();
  });

  const reloadOwnWork = oneAtATime(() => reads.reload(ofResources(RESOURCE.vehicles, ...RECORDS)));

  /** Only admins and a fault's reporters are told of its repair, and another driver may be waiting by the vehicle. */
  function askAboutRepairs() {
    timers.after('repairs', ASK_ABOUT_REPAIRS_EVERY, askAboutRepairs);
    const member = selectMe(state())?.member;
    if (!inFront || !member || isAdminRole(member.role) || selectActiveShift(state())) return;
    const snapshot = reads.client.getQueryData(VEHICLES_KEY);
    const vehicles = snapshot ? fleetView(snapshot, state().localRecords, account) : [];
    if (vehicles.some(({ condition }) => condition === 'unfit')) reads.reload(ofResources(RESOURCE.vehicles));
  }

  function catchUp() {
    checklist.ageDraft();
    outbox.drain();
    refresh();
  }

  function followStore() {
    if (state().live.storageFailed && !timers.isPending('save')) timers.after('save', SAVE_AGAIN_AFTER, saveAgain);
    if (selectAccount(state()) === account) return;
    reads.erase().catch(report);
    account = selectAccount(state());
    reads = createReadCache(parts.keyValueStore, account);
    timers.after('account', 0, welcome);
  }

  const saveAgain = () => save().then(followStore);

  /** A Critical fault can be left in a draft by a dead battery or a sign-out, and must not wait for a tap. */
  function welcome() {
    checklist.reportNow();
    shifts.resumeStarts();
    outbox.revive();
    catchUp();
  }

  function onForeground(front) {
    inFront = front;
    if (front) {
      connection.probeAll();
      catchUp();
    } else {
      if (!faults.isPickingPhoto()) checklist.reportNow();
      save();
    }
  }

  return {
    reads: () => reads,
    refresh,

    async sendNow() {
      timers.fireOverdue();
      await connection.probeAll();
      await outbox.drain();
      await save();
    },

    onReachable() {
      outbox.revive();
      refresh();
    },

    onQueueIdle({ sentAny }) {
      finishSignOuts();
      if (sentAny) reloadOwnWork();
    },

    start() {
      subscriptions = [
        store.subscribe(followStore),
        parts.onNetworkChange(connection.probeAll),
        parts.onForegroundChange(onForeground),
        parts.pointStore.subscribe(() => {
          timers.fireOverdue();
          outbox.noticePoints();
        }),
      ];
      welcome();
      askAboutRepairs();
      outbox.noticePoints();
    },

    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      reads.close();
    },
  };
}
