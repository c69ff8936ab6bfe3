import { cleanup, fireEvent, render, userEvent } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';

import { moveAppTo } from 'react-native/Libraries/AppState/AppState';

import '../../index';
import { stretchTimeouts } from '../../../e2e/support/stretchTimeouts';
import { DEPOT } from '../../../e2e/support/world';
import App from '../../App';
import { holdPhone, phoneState } from '../phoneState';
import { isPicker, isSwitch, readTree } from './readTree';
import { watchTimers } from './timers';

const { setOnline } = require('@react-native-community/netinfo');
const { build } = require('expo-constants');
const { gps, reportFixes } = require('expo-location');
const { tapNotification, tray } = require('expo-notifications');

const FIX_EVERY_MS = 500;
const TURNS_TO_WRITE = 10;

/** Jest has one React Native, so one phone's app runs at a time. */
let running = null;

/** The app begins a write a few timer turns after a change, and the fakes finish it at once. */
async function untilWritten() {
  for (let turn = 0; turn < TURNS_TO_WRITE; turn += 1) await sleep(1);
}

async function stopRunningApp() {
  if (!running) return;
  await untilWritten();
  const { link, cancelTimers } = running;
  running = null;
  // Unmounting gives the app a chance to tidy up that a kill doesn't, so it does that on a phone that is thrown away.
  holdPhone(new Map([['network', { online: false }]]));
  const report = console.error;
  console.error = () => {};
  cleanup();
  link.dropConnections();
  await untilWritten();
  cancelTimers();
  console.error = report;
}

/** A phone under Jest: the real App over the fakes in ../native, which keep its state while another is in hand. */
export async function openNativeDevice(link, { location = 'granted' }) {
  await stopRunningApp();
  const slots = holdPhone();
  build().serverUrl = link.url;
  Object.assign(gps(), {
    foreground: location === 'denied' ? 'denied' : 'granted',
    background: location === 'granted' ? 'granted' : 'denied',
  });

  let place = DEPOT;
  let wasKilled = false;
  const isRunning = () => running?.slots === slots;

  /** Takes the phone in hand without opening its app. */
  async function hold() {
    if (isRunning()) return;
    await stopRunningApp();
    holdPhone(slots);
  }

  async function launch() {
    if (isRunning()) return;
    await hold();
    wasKilled = false;
    moveAppTo('active');
    running = { slots, link, cancelTimers: watchTimers() };
    stretchTimeouts(() => !link.isIdle());
    running.view = render(<App />);
    setInterval(() => reportFixes([place]), FIX_EVERY_MS);
  }

  async function kill() {
    wasKilled = true;
    if (isRunning()) await stopRunningApp();
  }

  /** A phone that was only put down is, as far as the scenario knows, still running its app. */
  const inHand =
    (action) =>
    async (...args) => {
      await (wasKilled ? hold() : launch());
      return action(...args);
    };

  return {
    launch,
    pickUp: launch,
    untilWritten,
    kill,
    close: kill,
    read: () => readTree(running.view.UNSAFE_root),

    // A person's next tap comes after the writes of this one, during which the app may shield the screen.
    async tap({ node, checked }) {
      if (isSwitch(node)) fireEvent(node, 'valueChange', !checked);
      else fireEvent.press(node);
      await untilWritten();
    },

    fill: ({ node }, text) => (isPicker(node) ? fireEvent(node, 'valueChange', text) : userEvent.paste(node, text)),
    pickPhoto: (openPicker) => openPicker(),
    pickFile(openPicker, file) {
      phoneState('picked', () => []).push(file);
      return openPicker();
    },
    setOnline: inHand(setOnline),

    moveTo: inHand((lat, lng) => {
      place = { lat, lng };
      return reportFixes([place]);
    }),

    notifications: inHand(() => tray().map(({ title, body }) => ({ title, body }))),

    async openNotification(index) {
      await hold();
      tapNotification(index);
      await launch();
    },

    sharedFiles: inHand(() => phoneState('shared', () => []).map(({ name, text }) => ({ name, html: text }))),

    extras: {
      /** Puts this phone's app in 'background' or brings it back with 'active'. */
      setAppState: inHand(moveAppTo),
      /** Runs a function with this phone in hand, to read or set its fakes. */
      withFakes: inHand((action) => action()),
    },
  };
}
