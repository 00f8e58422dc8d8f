import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { type BillingSettings, createFakeBilling } from '../cloud/fakeBilling';
import { FakeStore } from '../cloud/fakeStore';
import { emulatorPorts } from './emulatorPorts';

export const fakeStore = new FakeStore(emulatorPorts.firestore);

export const useBillingSettings = create<BillingSettings>()(
  persist((): BillingSettings => ({ shopper: '', behaviour: 'working' }), {
    name: 'billing-settings',
  }),
);

// Each browser profile is a phone with a store account of its own.
if (!useBillingSettings.getState().shopper)
  useBillingSettings.setState({ shopper: crypto.randomUUID().slice(0, 8) });

export const billing = createFakeBilling(
  fakeStore,
  useBillingSettings.getState,
);
