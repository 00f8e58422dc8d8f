import { useEffect, useRef } from 'react';

/**
 * Calls `onAdded` with the id of the next record to appear in `records`.
 * Returns the function that starts the watch: call it when opening the screen that adds one.
 */
export function useSelectAdded(
  records: readonly { id: string }[],
  onAdded: (id: string) => void,
): () => void {
  const knownIds = useRef<string[]>(undefined);
  useEffect(() => {
    const added = records.find(
      ({ id }) => knownIds.current?.includes(id) === false,
    );
    if (!added) return;
    knownIds.current = undefined;
    onAdded(added.id);
  });
  return () => {
    knownIds.current = records.map(({ id }) => id);
  };
}
