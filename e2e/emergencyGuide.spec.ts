import { expect, test } from './support';

test('opens from Home in one tap on a first launch with no network', async ({
  createDevice,
}) => {
  const device = await createDevice({ isOnline: false });
  await device.launch();

  await device.page
    .getByRole('button', { name: 'Emergency numbers and guide' })
    .click();

  await expect(
    device.page.getByText('Fire and ambulance', { exact: true }),
  ).toBeVisible();
});

for (const number of ['119', '110']) {
  test(`opens the dialler with ${number}`, async ({ device }) => {
    await device.launch({ name: 'EmergencyGuide' });

    await device.page.getByRole('button', { name: `Call ${number}` }).click();

    await expect
      .poll(async () => (await device.getActivity()).openedUrls)
      .toEqual([`tel:${number}`]);
  });
}

test("shows a phrase card in Japanese and in the resident's language", async ({
  createDevice,
}) => {
  const device = await createDevice({ language: 'vi' });
  const { page } = device;
  await device.launch({ name: 'PhraseCards' });

  await page.getByRole('button', { name: 'Tôi cần bác sĩ.' }).click();

  await expect(page.getByText(/医師の診察が\s必要です。/)).toBeVisible();
  await expect(
    page.getByText('Tôi cần bác sĩ.').filter({ visible: true }),
  ).toHaveCount(1);
});
