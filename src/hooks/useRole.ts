import { createContext, useContext } from 'react';
import type { Role } from '../domain/lock/lock';

export const RoleContext = createContext<Role>('owner');

/** True if the helper's PIN opened the app. A change of role remounts every screen. */
export function useIsHelper(): boolean {
  return useContext(RoleContext) === 'helper';
}
