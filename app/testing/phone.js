/** A phone's storage and network. They outlive a cold start, which loads every module anew. */
const state = (globalThis.phoneState ??= {
  stored: new Map(),
  secure: new Map(),
  isConnected: true,
  listeners: new Set(),
});

export const phone = {
  stored: state.stored,
  secure: state.secure,
  setConnected(isConnected) {
    state.isConnected = isConnected;
    for (const listener of state.listeners) listener({ isConnected });
  },
};

export const asyncStorage = {
  getItem: async (key) => state.stored.get(key) ?? null,
  setItem: async (key, value) => void state.stored.set(key, value),
  removeItem: async (key) => void state.stored.delete(key),
};

export const secureStore = {
  getItemAsync: async (key) => state.secure.get(key) ?? null,
  setItemAsync: async (key, value) => void state.secure.set(key, value),
  deleteItemAsync: async (key) => void state.secure.delete(key),
};

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    state.listeners.add(listener);
    listener({ isConnected: state.isConnected });
    return () => state.listeners.delete(listener);
  },
};
