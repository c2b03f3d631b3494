/** A phone's storage and network. They outlive a cold start, which loads every module anew. */
const state = (globalThis.phoneState ??= {
  stored: new Map(),
  secure: new Map(),
  isConnected: true,
  listeners: new Set(),
  quits: 0,
});

const quitsAtLaunch = state.quits;

/** An app that was quit writes nothing more. Here its timers and requests would run on into the next launch. */
const whileRunning =
  (write) =>
  async (...args) =>
    void (state.quits === quitsAtLaunch && write(...args));

export const phone = {
  stored: state.stored,
  secure: state.secure,
  quitApp() {
    state.quits += 1;
    state.listeners.clear();
  },
  setConnected(isConnected) {
    state.isConnected = isConnected;
    for (const listener of state.listeners) listener({ isConnected });
  },
};

export const asyncStorage = {
  getItem: async (key) => state.stored.get(key) ?? null,
  setItem: whileRunning((key, value) => state.stored.set(key, value)),
  removeItem: whileRunning((key) => state.stored.delete(key)),
};

export const secureStore = {
  getItemAsync: async (key) => state.secure.get(key) ?? null,
  setItemAsync: whileRunning((key, value) => state.secure.set(key, value)),
  deleteItemAsync: whileRunning((key) => state.secure.delete(key)),
};

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    state.listeners.add(listener);
    listener({ isConnected: state.isConnected });
    return () => state.listeners.delete(listener);
  },
};
