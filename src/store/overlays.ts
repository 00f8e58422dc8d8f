import { create } from 'zustand';

/** How many sheets and dialogs are open. While any is, a screen reader skips the screen behind. */
export const useOpenOverlays = create<number>(() => 0);
