import { expect, test } from './fixtures';

test('the dev page shows the app at phone size beside its tools, on each device', async ({
  device,
  openDevice,
}) => {
  for (const { page, app, panel } of [device, await openDevice()]) {
    await page.goto('/');
    await expect(app).not.toBeEmpty();
    expect(await app.boundingBox()).toMatchObject({ width: 360 });
    await expect(
      panel.getByRole('heading', { name: 'Gallabahi dev tools' }),
    ).toBeInViewport();
    expect(await page.evaluate(() => navigator.language)).toBe('en-IN');
  }
});

test('a second tab runs the app only after the first is closed', async ({
  page,
  app,
  context,
}) => {
  await page.goto('/');
  await app.getByRole('button', { name: 'Start my book' }).waitFor();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('open in another tab')).toBeVisible();

  await page.close();

  await expect(
    secondTab.getByRole('button', { name: 'Start my book' }),
  ).toBeVisible();
});
