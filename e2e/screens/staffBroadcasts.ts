import type { Schemas } from '../../src/api/types';
import { findText, getButton, getProgressBar } from '../pages/locators';
import {
  BROADCAST_TEXT,
  chooseRecording,
  editAsColleague,
  fillBroadcast,
  getBodyField,
  getTitleField,
  RECORDING,
  reviewAndPublish,
  selectCategory,
} from '../pages/staffBroadcasts';
import {
  type Device,
  getData,
  publishBroadcast,
  type ScreenState,
  type StaffApi,
} from '../support';
import { issueOrder } from '../support/orders';

const STUBBED_RECORD_PATH = '/staff/broadcasts/stubbed';
const STUBBED_RECORD_PARAMS = { broadcastId: 'stubbed' };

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
  await fillBroadcast(device, BROADCAST_TEXT);
  await chooseRecording(device, RECORDING);
}

const states: ScreenState[] = [
  {
    name: 'list',
    route: { name: 'StaffBroadcasts' },
    getReadyElement: ({ page }) => page.getByText('町民体育館の臨時休館'),
  },
  {
    name: 'list-loading',
    route: { name: 'StaffBroadcasts' },
    responses: { '/staff/broadcasts': 'pending' },
    getReadyElement: getProgressBar,
  },
  {
    name: 'list-empty',
    seed: 'minimal',
    route: { name: 'StaffBroadcasts' },
    getReadyElement: findText('broadcasts.empty'),
  },
  {
    name: 'list-error',
    route: { name: 'StaffBroadcasts' },
    responses: { '/staff/broadcasts': 503 },
    getReadyElement: findText('common.retry'),
  },
  {
    name: 'list-offline',
    route: { name: 'StaffBroadcasts' },
    act: async device => {
      await device.page.getByText('町民体育館の臨時休館').waitFor();
      await device.setOnline(false);
    },
    getReadyElement: ({ page }) => page.getByRole('status'),
  },
  {
    name: 'editor-loading',
    route: { name: 'StaffBroadcastEditor', params: STUBBED_RECORD_PARAMS },
    responses: { [STUBBED_RECORD_PATH]: 'pending' },
    getReadyElement: getProgressBar,
  },
  {
    name: 'editor-error',
    route: { name: 'StaffBroadcastEditor', params: STUBBED_RECORD_PARAMS },
    responses: { [STUBBED_RECORD_PATH]: 503 },
    getReadyElement: findText('common.retry'),
  },
  {
    name: 'editor-offline',
    route: { name: 'StaffBroadcastEditor' },
    act: async device => {
      await fillBroadcast(device, BROADCAST_TEXT);
      await device.setOnline(false);
      await getButton(device, device.t('staff.editor.saveDraft')).click();
    },
    getReadyElement: findText('staff.problem.unconfirmed'),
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
    getReadyElement: findText('common.fieldErrors.required'),
  },
  {
    name: 'editor-restored',
    route: { name: 'StaffBroadcastEditor' },
    act: async device => {
      await fillBroadcast(device, BROADCAST_TEXT);
      await device.launch({ name: 'StaffBroadcastEditor' });
    },
    getReadyElement: findText('staff.unsent.restored'),
  },
  {
    name: 'editor-outdated-translations',
    arrange: openSample('StaffBroadcastEditor', 'published'),
    act: async device => {
      await getBodyField(device).fill('クマは、山へ戻りました。');
      await device.page.getByRole('radio', { name: 'English' }).click();
    },
    getReadyElement: findText('staff.translations.outdatedTitle'),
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
    getReadyElement: ({ page, t }) =>
      page.getByRole('button', {
        name: t('staff.review.publish'),
        disabled: false,
      }),
  },
  {
    name: 'review-offline',
    route: { name: 'StaffBroadcastEditor' },
    act: async device => {
      await fillBroadcast(device, BROADCAST_TEXT);
      await device.setOnline(false);
      await reviewAndPublish(device);
    },
    getReadyElement: findText('staff.review.unconfirmed'),
  },
  {
    name: 'record-published',
    arrange: openSample('StaffBroadcast', 'published'),
    getReadyElement: findText('staff.audio.replace'),
  },
  {
    name: 'record-loading',
    route: { name: 'StaffBroadcast', params: STUBBED_RECORD_PARAMS },
    responses: { [STUBBED_RECORD_PATH]: 'pending' },
    getReadyElement: getProgressBar,
  },
  {
    name: 'record-offline',
    arrange: openSample('StaffBroadcast', 'draft'),
    act: async device => {
      await getButton(device, device.t('staff.record.editDraft')).waitFor();
      await device.setOnline(false);
      await chooseRecording(device, RECORDING);
    },
    getReadyElement: findText('staff.audio.failed'),
  },
  {
    name: 'record-error',
    route: { name: 'StaffBroadcast', params: STUBBED_RECORD_PARAMS },
    responses: { [STUBBED_RECORD_PATH]: 503 },
    getReadyElement: findText('common.retry'),
  },
  {
    name: 'record-withdrawal',
    arrange: openSample('StaffBroadcast', 'published'),
    act: device =>
      getButton(device, device.t('staff.record.withdraw.label')).click(),
    getReadyElement: findText('staff.record.withdraw.title'),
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
      const { broadcastId } = await issueOrder(staffApi);
      return { name: 'StaffBroadcast', params: { broadcastId } };
    },
    getReadyElement: findText('staff.record.orderActive'),
  },
];

export const screenStates = states.map<ScreenState>(state => ({
  staffRole: 'editor',
  ...state,
}));
