import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onStoredElsewhere } from '../device/otherWindows';

interface Kept {
  load(): Promise<void> | void;
  wipe(): Promise<void>;
}

const kept: Kept[] = [];

/** A store of plain data that survives a restart and a session's expiry, but not a sign-out. */
export function deviceStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (stored) => ({ ...initial, ...(stored as State | undefined) }),
    }),
  );
  onStoredElsewhere(name, () => void store.persist.rehydrate());
  kept.push({
    load: store.persist.rehydrate,
    async wipe() {
      await store.setState(initial, true);
      await AsyncStorage.removeItem(name);
    },
  });
  return store;
}

export async function loadDeviceStores(): Promise<void> {
  await Promise.all(kept.map(async (store) => store.load()));
}

export async function wipeDeviceStores(): Promise<void> {
  await Promise.all(kept.map((store) => store.wipe()));
}
