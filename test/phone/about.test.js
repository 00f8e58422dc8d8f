import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openShop } from '../unit/support/books';
import { renderApp } from './support/app';
import { pressButton } from './support/screen';

const release = {
  version: '2.3.4',
  links: {
    support: 'mailto:help@example.com',
    privacyPolicy: 'https://example.com/privacy',
    terms: 'https://example.com/terms',
    accountDeletion: null,
  },
};

async function openSettingsRow(name, serviceOverrides) {
  const { storage } = await openShop();
  await renderApp(storage, { release, ...serviceOverrides });
  fireEvent.press(await screen.findByText('Settings'));
  await pressButton(name);
}

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true));

describe('About', () => {
  beforeEach(() => openSettingsRow('About Gallabahi, Version 2.3.4'));

  test('opens a configured link', async () => {
    await pressButton('Privacy policy');

    expect(Linking.openURL).toHaveBeenCalledWith(release.links.privacyPolicy);
  });

  test('has no row for an unset link', async () => {
    await screen.findByText('Terms of use');

    expect(screen.queryByText(/delete a cloud account/)).toBeNull();
  });

  test('shows the address of a link that no app opens', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    await pressButton('Help and support');

    expect(
      await screen.findByText('No app on this phone can open help@example.com'),
    ).toBeOnTheScreen();
  });
});

test('the plans link to the terms and the privacy policy', async () => {
  await openSettingsRow(/^Gallabahi Premium/, {
    firebase: () => new Promise(() => {}),
    billing: { getPlans: async () => [] },
  });

  await pressButton('Terms of use');
  await pressButton('Privacy policy');

  await waitFor(() =>
    expect(Linking.openURL.mock.calls).toEqual([
      [release.links.terms],
      [release.links.privacyPolicy],
    ]),
  );
});
