import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { create } from 'zustand';

/** Creates a store backed by AsyncStorage. `schema` supplies a default for every field. */
export function createPersistedStore<State extends object>(
  storageKey: string,
  schema: z.ZodType<State>,
) {
  const useStore = create(() => schema.parse({}));

  async function loadState(): Promise<void> {
    const json = await AsyncStorage.getItem(storageKey);
    const [, storedState] = attempt(() => schema.parse(JSON.parse(json ?? '{}')));
    useStore.setState(storedState ?? useStore.getInitialState());
  }

  async function updateState(changes: Partial<State>): Promise<void> {
    useStore.setState(changes);
    await AsyncStorage.setItem(storageKey, JSON.stringify(useStore.getState()));
  }

  return { useStore, loadState, updateState };
}
