import { phoneState } from '../phoneState';

const app = () => phoneState('appState', () => ({ current: 'active', listeners: new Set() }));

/** Moves the app to 'background', 'inactive' or 'active', as the system does. */
export function moveAppTo(state) {
  app().current = state;
  [...app().listeners].forEach((listener) => listener(state));
}

export default {
  isAvailable: true,
  get currentState() {
    return app().current;
  },
  addEventListener(type, listener) {
    const { listeners } = app();
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
