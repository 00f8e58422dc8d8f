/** Small texts in the phone's keychain. On iOS they outlast the app's removal. */
export interface Secrets {
  /** Undefined when none was set. Rejects when the keychain cannot be read. */
  get(name: string): Promise<string | undefined>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface BiometricPrompt {
  title: string;
  cancel: string;
}

export interface Biometrics {
  /** Whether the phone has a fingerprint or a face set up. */
  isAvailable(): Promise<boolean>;
  /** Trusts the phone's present fingers and faces. Call it when the owner turns biometric unlock on. */
  enrol(prompt: BiometricPrompt): Promise<boolean>;
  /** False when cancelled or not recognised, and on iOS when a finger or face was added since `enrol`. */
  confirm(prompt: BiometricPrompt): Promise<boolean>;
}

export interface AppSwitcher {
  /** Keeps the screen out of the phone's recent-apps view. Call it at launch and whenever the PIN is set or removed. */
  setHidden(hidden: boolean): void;
}
