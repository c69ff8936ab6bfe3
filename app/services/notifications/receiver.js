import { isDelayed, oneAtATime } from '@prestart/domain';
import { AppState } from 'react-native';

import { openAlertMemory } from './alertMemory';
import { createAlertReloads } from './alertReloads';
import { openAlertStream } from './alertStream';
import { createAnnouncer } from './announcer';
import { createRegistration } from './registration';
import { selectAccount, selectMe } from '../../redux/sessionSlice';
import { ago } from '../../utils/durations';
import { confirmAlert } from '../api/alerts.service';
import { crashReporter } from '../crash/crashReporter';
import { keyValueStore } from '../device/keyValueStore';
import { onForegroundChange } from '../device/network';
import { pointStore } from '../location/pointStore';
import { createTimers } from '../sync/timers';

const isInFront = () => AppState.currentState !== 'background';

/**
 * Brings the signed-in member's alerts to this device until the returned function is called.
 * @param {object} options
 * @param {import('./localGateway').PushGateway} options.gateway
 * @param {(alert: object) => void} options.showToast
 * @param {(alert: object) => void} options.onOpen one of this member's notifications was tapped
 */
export function startAlertReceiver({ runtime, gateway, showToast, onOpen }) {
  const { api, store, clock, connection } = runtime;
  const account = selectAccount(store.getState());
  const server = runtime.session.server();
  const timers = createTimers(globalThis);
  const reloads = createAlertReloads(runtime, isInFront);
  const opening = openAlertMemory(keyValueStore, account, selectMe(store.getState()).last_alert_seq ?? null);
  const closers = [timers.stop, reloads.stop];
  let stopped = false;

  const isSignedIn = () => store.getState().session.accounts[account]?.state === 'active';
  const isMine = (alert) => alert.member_id === account;

  function listen(memory) {
    let position = memory.position();
    const registration = createRegistration({ runtime, gateway, timers });

    const sendReceipts = oneAtATime(async () => {
      for (const id of memory.owed()) {
        await confirmAlert(api, id).catch((failure) => failure.refused || Promise.reject(failure));
        memory.settle(id);
      }
    });

    /** Whatever fails here is tried again when the stream next opens. */
    const tryNow = (job) => job().catch(() => {});

    const confirmed = new Set();
    const announcer = createAnnouncer({
      gateway,
      memory,
      timers,
      isInFront,
      showToast,
      report: crashReporter.record,
      onIdle: () => memory.moveTo(position),
      onSeen({ id }) {
        if (!gateway.isAttended() || confirmed.has(id)) return;
        confirmed.add(id);
        memory.owe(id);
        tryNow(sendReceipts);
      },
    });

    function take(alert, late) {
      const happened = isDelayed(alert.occurred_at, alert.created_at) ? ago(alert.occurred_at, clock.now()) : null;
      announcer.take(
        {
          ...alert,
          member_id: account,
          ...(happened && { happened: `Happened ${happened}` }),
          // The relay has rung for what came while the app was away, even if that has been swiped from the tray since.
          wasNotified: late && Boolean(alert.pushed_at) && isInFront(),
        },
        { late },
      );
      reloads.alert(alert);
    }

    const stream = openAlertStream({
      server,
      position,
      timers,
      getToken: async () => (isSignedIn() ? runtime.token() : Promise.reject(new Error('Signed out'))),
      onEvent(event) {
        position = event.position;
        // Changes that raised no alert are not replayed, so a stream that opens may have missed some.
        if (event.type === 'ready') [registration.ensure, sendReceipts, runtime.refresh].forEach(tryNow);
        if (event.type === 'changed') reloads.changed();
        if (event.type === 'fleet') reloads.fleetChanged();
        if (!connection.isReachable(server)) connection.probe(server);
        if (event.type === 'alert') take(event.data, Date.parse(event.data.created_at) < event.openedAt);
        if (announcer.isIdle()) memory.moveTo(position);
      },
      onDrop: (status) => (status === 401 || status === 403 ? runtime.refresh() : connection.probe(server)),
    });

    let wasReachable = connection.isReachable(server);
    closers.push(
      stream.close,
      announcer.stop,
      registration.stop,
      // Behind other apps, a shift's points are all that wakes a driver's phone to mend a dropped stream.
      pointStore.subscribe(timers.fireOverdue),
      gateway.onReceive((alert) => {
        if (!isMine(alert)) return;
        announcer.take(alert);
        reloads.alert(alert);
      }),
      gateway.onOpen((alert) => {
        if (!isMine(alert)) return;
        memory.noteShown(alert.id);
        onOpen(alert);
      }),
      onForegroundChange((front) => {
        if (!front) return;
        announcer.tellMissed();
        stream.reopen();
      }),
      store.subscribe(() => {
        const returned = !wasReachable && connection.isReachable(server);
        wasReachable = connection.isReachable(server);
        if (returned) stream.reopen();
      }),
    );
  }

  opening.then((memory) => stopped || listen(memory)).catch(crashReporter.record);

  return function stop() {
    stopped = true;
    for (const close of closers) close();
    if (isSignedIn()) return;
    Promise.all([gateway.clear(), opening.then((memory) => memory.erase())]).catch(crashReporter.record);
  };
}
