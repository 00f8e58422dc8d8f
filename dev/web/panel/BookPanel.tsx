import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { type ReactNode, useState } from 'react';
import { STORAGE_NAME } from '../../../src/services/storage';
import { useBookStore } from '../../../src/store/book';

async function reinstall(): Promise<void> {
  await createAsyncStorage(STORAGE_NAME).clear();
  localStorage.clear();
  location.reload();
}

export function BookPanel(): ReactNode {
  const book = useBookStore(state => state.book);
  const [status, setStatus] = useState(
    'Either one replaces the book in this browser.',
  );

  const loadSample = async (): Promise<void> => {
    setStatus('Loading…');
    const { loadSampleShop } = await import('../../sampleShop');
    if (book) await loadSampleShop(book);
    setStatus('The sample shop is loaded.');
  };

  return (
    <section>
      <h2>Book</h2>
      <button
        disabled={!book}
        onClick={() => loadSample().catch(error => setStatus(String(error)))}
      >
        Load the sample shop
      </button>
      <button onClick={reinstall}>Start as a fresh install</button>
      <p>{status}</p>
    </section>
  );
}
