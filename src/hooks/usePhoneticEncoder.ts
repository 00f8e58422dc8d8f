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
 * Computes the search keys of `parties` in the background, so that no keystroke pays for them.
 * Once `isNeeded`, it also loads the phonetic encoder, and returns it when every party's phonetic keys are ready.
 */
export function usePhoneticEncoder(
  parties: readonly NamedParty[] | undefined,
  isNeeded: boolean,
): PhoneticEncoder | undefined {
  const { crashes } = useServices();
  const [encoder, setEncoder] = useState<PhoneticEncoder>();

  useEffect(() => parties && forEachInSlices(parties, getNameKeys), [parties]);

  useEffect(() => {
    if (!parties || !isNeeded) return undefined;
    const started = loadPhoneticEncoder().then(
      encode =>
        forEachInSlices(
          parties,
          party => {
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
