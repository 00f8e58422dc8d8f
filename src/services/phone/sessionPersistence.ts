import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

// The SDK's React Native build exports this, but its typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

/** The session token has a store of its own, apart from the book. */
export const sessionPersistence = getReactNativePersistence(
  createAsyncStorage('gallabahi-session'),
);
