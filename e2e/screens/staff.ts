import type { Schemas } from '../../src/api/types';
import {
  createIdempotencyParams,
  type Device,
  getData,
  getSeedFilePath,
  publishBroadcast,
  type ScreenState,
  type StaffApi,
} from '../support';
import {
  chooseRecording,
  editAsColleague,
  fillBroadcast,
  getBodyField,
  getButton,
  getTitleField,
  reviewAndPublish,
  selectCategory,
} from '../support/broadcastEditor';

const TEXT = {
  titleJa: '楢戸地区で建物火災',
  bodyJa:
    'こちらは、防災若葉です。楢戸地区で、建物火災が発生しました。現場には近づかないでください。',
};
const RECORDING = getSeedFilePath('earthquake.mp3');

async function findSample(
  staffApi: StaffApi,
  status: Schemas['BroadcastStatus'],
) {
  const { items } = await getData(
    staffApi.GET('/staff/broadcasts', { params: { query: { status } } }),
  );
  if (!items[0]) {
    throw new Error(`The sample seed has no ${status} broadcast`);
  }
  return items[0];
}

function openSample(name: string, status: Schemas['BroadcastStatus']) {
  return async ({ staffApi }: { staffApi: StaffApi }) => ({
    name,
    params: { broadcastId: (await findSample(staffApi, status)).id },
  });
}

async function composeEmergency(device: Device): Promise<void> {
  await selectCategory(device, 'emergency');
  await fillBroadcast(device, TEXT);
  await chooseRecording(device, RECORDING);
}

const signInStates: ScreenState[] = [
  {
    name: 'sign-in',
    route: { name: 'StaffSignIn' },
    getReadyElement: device =>
      getButton(device, device.t('staff.signIn.submit')),
  },
  {
    name: 'sign-in-refused',
    route: { name: 'StaffSignIn' },
    act: async device => {
      await device.page.getByRole('textbox').first().fill('a@wakaba.example');
      await device.page.locator('input[type=password]').fill('incorrect');
      await getButton(device, device.t('staff.signIn.submit')).click();
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('staff.signIn.invalidCredentials')),
  },
];

const signedInStates: ScreenState[] = [
  {
    name: 'console',
    arrange: ({ server }) => server.setScenario('typhoon'),
    route: { name: 'StaffConsole' },
    getReadyElement: ({ page, t }) => page.getByText(t('staff.status.weather')),
  },
  {
    name: 'console-error',
    route: { name: 'StaffConsole' },
    responses: { '/staff/system-status': 503 },
    getReadyElement: device => getButton(device, device.t('common.retry')),
  },
  {
    name: 'list',
    route: { name: 'StaffBroadcasts' },
    getReadyElement: ({ page }) => page.getByText('町民体育館の臨時休館'),
  },
  {
    name: 'list-loading',
    route: { name: 'StaffBroadcasts' },
    responses: { '/staff/broadcasts': 'pending' },
    getReadyElement: ({ page }) => page.getByRole('progressbar'),
  },
  {
    name: 'list-empty',
    seed: 'minimal',
    route: { name: 'StaffBroadcasts' },
    getReadyElement: ({ page, t }) => page.getByText(t('broadcasts.empty')),
  },
  {
    name: 'list-error',
    route: { name: 'StaffBroadcasts' },
    responses: { '/staff/broadcasts': 503 },
    getReadyElement: device => getButton(device, device.t('common.retry')),
  },
  {
    name: 'editor',
    route: { name: 'StaffBroadcastEditor' },
    act: composeEmergency,
    getReadyElement: ({ page }) => page.getByText('earthquake.mp3'),
  },
  {
    name: 'editor-invalid',
    route: { name: 'StaffBroadcastEditor' },
    act: async device => {
      await getTitleField(device).fill('あ'.repeat(81));
      await getButton(device, device.t('staff.editor.saveDraft')).click();
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('common.fieldErrors.required')),
  },
  {
    name: 'editor-restored',
    route: { name: 'StaffBroadcastEditor' },
    act: async device => {
      await fillBroadcast(device, TEXT);
      await device.launch({ name: 'StaffBroadcastEditor' });
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('staff.unsent.restored')),
  },
  {
    name: 'editor-outdated-translations',
    arrange: openSample('StaffBroadcastEditor', 'published'),
    act: async device => {
      await getBodyField(device).fill('クマは、山へ戻りました。');
      await device.page.getByRole('radio', { name: 'English' }).click();
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('staff.translations.outdatedTitle')),
  },
  {
    name: 'editor-conflict',
    arrange: openSample('StaffBroadcastEditor', 'draft'),
    act: async (device, { staffApi }) => {
      await getBodyField(device).fill('月曜日は休館します。');
      const draft = await findSample(staffApi, 'draft');
      await editAsColleague(staffApi, draft, '火曜日は休館します。');
      await getButton(device, device.t('staff.editor.saveDraft')).click();
    },
    getReadyElement: device =>
      getButton(device, device.t('staff.conflict.keepMine')),
  },
  {
    name: 'review',
    route: { name: 'StaffBroadcastEditor' },
    act: async device => {
      await composeEmergency(device);
      await getButton(device, device.t('staff.editor.review')).click();
    },
    getReadyElement: device =>
      getButton(device, device.t('staff.review.publish')),
  },
  {
    name: 'review-offline',
    route: { name: 'StaffBroadcastEditor' },
    act: async device => {
      await fillBroadcast(device, TEXT);
      await device.setOnline(false);
      await reviewAndPublish(device);
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('staff.problem.unconfirmed')),
  },
  {
    name: 'record-published',
    arrange: openSample('StaffBroadcast', 'published'),
    getReadyElement: ({ page, t }) => page.getByText(t('staff.audio.replace')),
  },
  {
    name: 'record-uploading',
    arrange: async ({ staffApi }) => {
      const { id } = await publishBroadcast(staffApi, { sendPush: true });
      return { name: 'StaffBroadcast', params: { broadcastId: id } };
    },
    act: async device => {
      await device.page.route('**/audio', () => undefined);
      await chooseRecording(device, RECORDING);
    },
    getReadyElement: ({ page }) => page.getByText('earthquake.mp3'),
  },
  {
    name: 'record-active-order',
    arrange: async ({ staffApi }) => {
      const { broadcastId } = await getData(
        staffApi.POST('/staff/evacuation-orders', {
          params: createIdempotencyParams(),
          body: {
            level: 4,
            hazard: 'landslide',
            districtIds: ['narato'],
            shelterIds: [],
          },
        }),
      );
      return { name: 'StaffBroadcast', params: { broadcastId } };
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('staff.record.orderActive')),
  },
];

export const screenStates: ScreenState[] = [
  ...signInStates,
  ...signedInStates.map(state => ({ ...state, staffRole: 'admin' as const })),
];
