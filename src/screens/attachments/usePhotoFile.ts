import { useEffect, useReducer, useState } from 'react';
import { getRecord } from '../../database';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useServices } from '../../hooks/useServices';
import { locatePhoto } from '../../sync/photoTransfers';

/** With neither field, it is still loading. */
interface PhotoFile {
  uri?: string;
  absent?: 'elsewhere' | 'unfetched';
}

/** A photo's file. One from another phone is fetched as soon as it has been uploaded and there is signal. */
export function usePhotoFile(id: string): PhotoFile & { retry(): void } {
  const services = useServices();
  const [file, setFile] = useState<PhotoFile>({});
  const [attempt, retry] = useReducer(count => count + 1, 0);
  const { data: remoteKey, status } = useBookQuery(
    async tx => (await getRecord(tx, 'attachments', id))?.remoteKey,
    [id],
  );
  const isWanted = status !== 'loading' && !file.uri;

  useEffect(() => {
    if (!isWanted) return undefined;
    let current = true;
    setFile({});
    locatePhoto(services, id, remoteKey).then(
      uri => current && setFile(uri ? { uri } : { absent: 'elsewhere' }),
      () => current && setFile({ absent: 'unfetched' }),
    );
    const unsubscribe = services.network.onChange(online => online && retry());
    return () => {
      current = false;
      unsubscribe();
    };
  }, [services, id, remoteKey, isWanted, attempt]);

  return { ...file, retry };
}
