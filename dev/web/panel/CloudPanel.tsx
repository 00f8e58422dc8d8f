import { type ReactNode, useState } from 'react';
import { type Behaviour, BEHAVIOURS } from '../../cloud/fakeBilling';
import { STORE_EVENTS, type StoreEvent } from '../../cloud/fakeStore';
import { TEST_LOGINS, TEST_PASSWORD } from '../../cloud/testLogins';
import { fakeStore, useBillingSettings } from '../billing';

export function CloudPanel(): ReactNode {
  const { shopper, behaviour } = useBillingSettings();
  const [outcome, setOutcome] = useState('');
  const change = useBillingSettings.setState;

  function cause(event: StoreEvent) {
    setOutcome('');
    fakeStore.cause(shopper, event).then(
      () =>
        setOutcome(
          `${event}: done. The app learns of it when you return to it, or open its Premium screen.`,
        ),
      (error: Error) => setOutcome(`${event}: ${error.message}`),
    );
  }

  return (
    <section>
      <h2>The cloud and the app store</h2>
      <p>
        Once the emulators are up, sign in as{' '}
        {TEST_LOGINS.map(({ email }) => email).join(' or ')} with{' '}
        <code>{TEST_PASSWORD}</code>.
      </p>
      <label>
        The store{' '}
        <select
          name="behaviour"
          value={behaviour}
          onChange={({ target }) =>
            change({ behaviour: target.value as Behaviour })
          }
        >
          {Object.entries(BEHAVIOURS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Store account{' '}
        <input
          value={shopper}
          onChange={({ target }) => change({ shopper: target.value })}
        />
      </label>
      {STORE_EVENTS.map(event => (
        <button key={event} onClick={() => cause(event)}>
          {event}
        </button>
      ))}
      <p aria-live="polite">{outcome}</p>
    </section>
  );
}
