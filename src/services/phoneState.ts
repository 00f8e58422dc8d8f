type Unsubscribe = () => void;

export interface Network {
  isOnline(): boolean;
  onChange(listener: (online: boolean) => void): Unsubscribe;
}

export interface AppState {
  /** Stays true under a system prompt, such as Face ID's. */
  isForeground(): boolean;
  onChange(listener: (foreground: boolean) => void): Unsubscribe;
}
