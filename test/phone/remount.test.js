// Android recreates the activity, for example on a font size change, and keeps the JavaScript runtime.
import { screen } from '@testing-library/react-native';
import { useBookStore } from '../../src/store/book';
import { openShop } from '../unit/support/books';
import { renderApp } from './support/app';
import { findButton, pressButton } from './support/screen';

async function remountApp(storage) {
  await screen.unmountAsync();
  await renderApp(storage);
}

test('a remount reuses the open Book, so that the storage keeps one write queue', async () => {
  const { storage } = await openShop();
  await renderApp(storage);
  await findButton(/^Ramesh/);
  const expectedBook = useBookStore.getState().book;

  await remountApp(storage);
  await findButton(/^Ramesh/);

  expect(useBookStore.getState().book === expectedBook).toBe(true);
});

test('a remount resumes the half-typed entry', async () => {
  const { storage } = await openShop();
  await renderApp(storage);
  for (const name of ['New entry for Ramesh', '5']) await pressButton(name);
  await findButton('Save ₹5');

  await remountApp(storage);

  expect(await findButton('Save ₹5')).toBeOnTheScreen();
});
