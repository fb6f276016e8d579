import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueue } from './createQueue';

/** Small JSON objects that belong to the device, whoever is signed in. */
export type Storage = {
  read<Value extends object>(key: string, defaults: Value): Promise<Value>;
  /** Changes the given fields and keeps the others. */
  update(key: string, changes: object): Promise<void>;
};

const enqueue = createQueue();

const readFields = async (key: string) =>
  JSON.parse((await AsyncStorage.getItem(key)) ?? '{}') as object;

export const storage: Storage = {
  read: (key, defaults) => enqueue(async () => ({ ...defaults, ...(await readFields(key)) })),
  update: (key, changes) =>
    enqueue(async () =>
      AsyncStorage.setItem(key, JSON.stringify({ ...(await readFields(key)), ...changes })),
    ),
};
