import { bootstrapApp } from '../../test/bootstrapApp';
import { createFakeServices } from '../../test/fakes';
import { useSettingsStore } from './settingsStore';

async function launchApp(languageCode: string, storedSettings?: object) {
  const services = createFakeServices();
  services.locale.getPreferredLocales.mockReturnValue([{ languageCode }]);
  if (storedSettings) {
    await services.keyValueStorage.setItem(
      'store.settings',
      JSON.stringify({ state: storedSettings, version: 1 }),
    );
  }
  await bootstrapApp(services);
  return useSettingsStore.getState();
}

it("takes the device's language on the first launch", async () => {
  const settings = await launchApp('vi');

  expect(settings.language).toBe('vi');
});

it('keeps the chosen language on a later launch', async () => {
  const settings = await launchApp('ja', {
    deviceId: 'stored',
    language: 'pt',
  });

  expect(settings.language).toBe('pt');
});

it('keeps the other settings when one is corrupt', async () => {
  const settings = await launchApp('ja', {
    deviceId: 'stored',
    appearance: 42,
    districtId: 'narato',
  });

  expect(settings).toMatchObject({
    appearance: 'system',
    districtId: 'narato',
  });
});

it('never restores emergency notifications as off', async () => {
  const settings = await launchApp('ja', {
    deviceId: 'stored',
    notify: { emergency: false },
  });

  expect(settings.notify.emergency).toBe(true);
});
