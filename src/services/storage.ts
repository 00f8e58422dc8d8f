import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** The part of AsyncStorage that the book stands on. `setMany` must write all of its keys or none. */
export type KeyValueStorage = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

export const STORAGE_NAME = 'gallabahi';
