import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Outcome } from '../../store/backupState';

/** The cloud's answer, undefined while it is awaited, and a function that asks again. It asks whenever the screen comes to the front. */
export function useAnswer<Result>(
  ask: () => Promise<Outcome<Result>>,
): [Outcome<Result> | undefined, () => void] {
  const [outcome, setOutcome] = useState<Outcome<Result>>();
  const latest = useRef<Promise<unknown>>(undefined);
  const askAgain = useCallback(() => {
    setOutcome(undefined);
    const asked = (latest.current = ask());
    asked.then(answer => asked === latest.current && setOutcome(answer));
  }, [ask]);
  useFocusEffect(askAgain);
  return [outcome, askAgain];
}
