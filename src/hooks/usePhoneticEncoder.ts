import { useEffect, useState } from 'react';
import {
  getNameKeys,
  getPartyPhoneticKeys,
  getPhoneKeys,
  type NamedParty,
} from '../domain/search/partyKeys';
import {
  loadPhoneticEncoder,
  type PhoneticEncoder,
} from '../domain/search/phonetics';
import { forEachInSlices } from '../utils/forEachInSlices';
import { useServices } from './useServices';

/**
 * Once `isNeeded`, loads the phonetic encoder and computes the search keys of `parties` in the background,
 * so that no keystroke pays for them. Returns the encoder when every party's keys are ready.
 */
export function usePhoneticEncoder(
  parties: readonly NamedParty[] | undefined,
  isNeeded: boolean,
): PhoneticEncoder | undefined {
  const { crashes } = useServices();
  const [encoder, setEncoder] = useState<PhoneticEncoder>();

  useEffect(() => {
    if (!parties || !isNeeded) return undefined;
    const started = loadPhoneticEncoder().then(
      encode =>
        forEachInSlices(
          parties,
          party => {
            getNameKeys(party);
            getPhoneKeys(party);
            getPartyPhoneticKeys(party, encode);
          },
          () => setEncoder((current?: PhoneticEncoder) => current ?? encode),
        ),
      crashes.report,
    );
    return () => void started.then(cancel => cancel?.());
  }, [parties, isNeeded, crashes]);

  return encoder;
}
