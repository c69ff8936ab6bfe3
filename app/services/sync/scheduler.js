import { isAdminRole, MINUTE, oneAtATime, SECOND } from '@prestart/domain';

import { RECORDS, RESOURCE } from '../../constants/resources';
import { selectActiveShift } from '../../redux/selectors';
import { selectAccount, selectMe } from '../../redux/sessionSlice';
import { templatesQuery, VEHICLES_KEY, vehiclesQuery } from '../reads/fleetQueries';
import { fleetView } from '../reads/fleetView';
import { ofResources } from '../reads/readCache';

const REFRESH_EVERY = 5 * MINUTE;
const ASK_ABOUT_REPAIRS_EVERY = 30 * SECOND;
const SAVE_AGAIN_AFTER = 5 * SECOND;

/** Decides when the queue drains and the reads refresh: at launch, sign-in, foreground, and when signal returns. */
export function createScheduler({
  store,
  save,
  clock,
  timers,
  clients,
  connection,
  reads,
  outbox,
  recovery,
  shifts,
  checklist,
  faults,
  refreshProfile,
  finishSignOuts,
  pruneDaily,
  pointStore,
  onNetworkChange,
  onForegroundChange,
  isStopped,
}) {
  const state = () => store.getState();
  const account = () => selectAccount(state());
  let inFront = true;
  let subscriptions = [];

  async function refreshFleet() {
    const source = { api: clients.forAccount(account()), store, clock };
    const load = (query) => reads().client.fetchQuery(query(source));
    await Promise.all([load(vehiclesQuery), load(templatesQuery)]);
  }

  const watchClock = () => selectActiveShift(state()) && clock.watch();

  const refresh = oneAtATime(async () => {
    if (!account() || isStopped()) return;
    timers.after('refresh', REFRESH_EVERY, () => inFront && refresh());
    watchClock();
    recovery.checkLatest();
    const results = await Promise.allSettled([
      refreshProfile(),
      reads().reload(() => true),
      selectMe(state()).member && refreshFleet(),
    ]);
    if (results.every((result) => result.status === 'fulfilled')) pruneDaily();
  });

  const reloadOwnWork = oneAtATime(() => reads().reload(ofResources(RESOURCE.vehicles, ...RECORDS)));

  /** Only admins and a fault's reporters are told of its repair, and another driver may be waiting by the vehicle. */
  function askAboutRepairs() {
    timers.after('repairs', ASK_ABOUT_REPAIRS_EVERY, askAboutRepairs);
    const member = selectMe(state())?.member;
    if (!inFront || !member || isAdminRole(member.role) || selectActiveShift(state())) return;
    const snapshot = reads().client.getQueryData(VEHICLES_KEY);
    const vehicles = snapshot ? fleetView(snapshot, state().localRecords, account()) : [];
    if (vehicles.some(({ condition }) => condition === 'unfit')) reads().reload(ofResources(RESOURCE.vehicles));
  }

  function catchUp() {
    checklist.expireDraftAnswers();
    outbox.drain();
    refresh();
  }

  function retryFailedSave() {
    if (!state().live.storageFailed || timers.isPending('save')) return;
    timers.after('save', SAVE_AGAIN_AFTER, () => save().then(retryFailedSave));
  }

  /** A Critical fault can be left in a draft by a dead battery or a sign-out, and must not wait for a tap. */
  function resumeWork() {
    const adopting = faults.adoptPendingPhotos();
    if (adopting) adopting.then(() => isStopped() || checklist.reportNow());
    else checklist.reportNow();
    shifts.resumeStarts();
    outbox.retryFailed();
    recovery.checkAll();
    catchUp();
  }

  function onForeground(front) {
    inFront = front;
    watchClock();
    if (front) {
      connection.probeAll();
      catchUp();
    } else {
      if (!faults.isPickingPhoto()) checklist.reportNow();
      save();
    }
  }

  return {
    refresh,

    async sendNow() {
      timers.fireOverdue();
      await connection.probeAll();
      await outbox.drain();
      await recovery.checkLatest();
      await save();
    },

    onMemberChange: () => timers.after('member', 0, resumeWork),

    onReachable() {
      outbox.retryFailed();
      recovery.checkAll();
      refresh();
    },

    onQueueIdle({ sentAny }) {
      finishSignOuts();
      if (sentAny) reloadOwnWork();
    },

    start() {
      subscriptions = [
        store.subscribe(retryFailedSave),
        onNetworkChange(connection.probeAll),
        onForegroundChange(onForeground),
        pointStore.subscribe(() => {
          watchClock();
          timers.fireOverdue();
          outbox.noticePoints();
        }),
      ];
      resumeWork();
      askAboutRepairs();
      outbox.noticePoints();
    },

    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
