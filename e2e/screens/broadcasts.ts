import { randomUUID } from 'node:crypto';

import {
  correctBroadcast,
  getDetailRoute,
  publishBroadcastWithAudio,
  withdrawBroadcast,
} from '../broadcastSteps';
import {
  type Device,
  expect,
  getData,
  publishBroadcast,
  type ScreenState,
} from '../support';
import { issueOrder } from '../support/orders';

const PENDING_BROADCAST_ID = randomUUID();
const list = { name: 'BroadcastList' };
const getRetryButton = ({ page, t }: Device) =>
  page.getByRole('button', { name: t('common.retry') });
const getUnheardDot = ({ page, t }: Device) =>
  page.getByRole('img', { name: t('broadcasts.unheard') });
const getLoadingIndicator = ({ page }: Device) => page.getByRole('progressbar');

const arrangeSampleRecording: ScreenState['arrange'] = async ({ staffApi }) => {
  const { items } = await getData(staffApi.GET('/broadcasts'));
  return getDetailRoute(items.find(({ audioUrl }) => audioUrl)?.id ?? '');
};

export const screenStates: ScreenState[] = [
  { name: 'list', route: list, getReadyElement: getUnheardDot },
  {
    name: 'list-loading',
    route: list,
    responses: { '/broadcasts': 'pending' },
    getReadyElement: getLoadingIndicator,
  },
  {
    name: 'list-empty',
    seed: 'minimal',
    route: list,
    getReadyElement: ({ page, t }) => page.getByText(t('broadcasts.emptyHint')),
  },
  {
    name: 'list-error',
    route: list,
    responses: { '/broadcasts': 503 },
    getReadyElement: getRetryButton,
  },
  {
    name: 'list-offline',
    route: list,
    async act(device) {
      await expect(getUnheardDot(device).first()).toBeVisible();
      await device.setOnline(false);
    },
    getReadyElement: ({ page }) => page.getByRole('status'),
  },
  {
    name: 'detail',
    arrange: arrangeSampleRecording,
    getReadyElement: ({ page }) => page.getByRole('slider'),
  },
  {
    name: 'detail-playing',
    arrange: arrangeSampleRecording,
    async act({ page, t }) {
      await page
        .getByRole('button', { name: t('broadcasts.player.skipForward') })
        .click();
      await page
        .getByRole('button', { name: t('broadcasts.player.play'), exact: true })
        .click();
    },
    getReadyElement: ({ page, t }) =>
      page.getByRole('button', { name: t('broadcasts.player.pause') }),
  },
  {
    name: 'detail-audio-error',
    arrange: async ({ staffApi }) =>
      getDetailRoute((await publishBroadcastWithAudio(staffApi)).id),
    async act({ page, t }) {
      await page.route('**/files/**', route => route.abort());
      await page
        .getByRole('button', { name: t('broadcasts.player.skipForward') })
        .click();
    },
    getReadyElement: getRetryButton,
  },
  {
    name: 'detail-offline',
    arrange: arrangeSampleRecording,
    async act(device) {
      await expect(device.page.getByRole('slider')).toBeVisible();
      await device.setOnline(false);
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('broadcasts.player.offline')),
  },
  {
    name: 'detail-corrected',
    async arrange({ staffApi }) {
      const broadcast = await publishBroadcast(staffApi);
      await correctBroadcast(
        staffApi,
        broadcast,
        '日曜日の午前10時から、町内全域で防災訓練を行います。',
      );
      return getDetailRoute(broadcast.id);
    },
    getReadyElement: ({ page }) => page.getByText('午前10時'),
  },
  {
    name: 'detail-superseded',
    seed: 'minimal',
    async arrange({ staffApi }) {
      for (const level of [3, 4] as const) {
        await issueOrder(staffApi, { level, shelterIds: [] });
      }
      const { items } = await getData(staffApi.GET('/broadcasts'));
      return getDetailRoute(items.at(-1)?.id ?? '');
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('broadcasts.orderStatus.superseded')),
  },
  {
    name: 'detail-withdrawn',
    async arrange({ staffApi }) {
      const { id } = await publishBroadcast(staffApi);
      await withdrawBroadcast(staffApi, id);
      return getDetailRoute(id);
    },
    getReadyElement: ({ page, t }) => page.getByText(t('broadcasts.withdrawn')),
  },
  {
    name: 'detail-not-found',
    route: getDetailRoute(randomUUID()),
    getReadyElement: ({ page, t }) => page.getByText(t('broadcasts.notFound')),
  },
  {
    name: 'detail-never-loaded',
    deviceOptions: { isOnline: false },
    route: getDetailRoute(randomUUID()),
    getReadyElement: getRetryButton,
  },
  {
    name: 'detail-loading',
    route: getDetailRoute(PENDING_BROADCAST_ID),
    responses: { [`/broadcasts/${PENDING_BROADCAST_ID}`]: 'pending' },
    getReadyElement: getLoadingIndicator,
  },
  {
    name: 'detail-order',
    seed: 'minimal',
    async arrange({ staffApi }) {
      await issueOrder(staffApi);
      const { items } = await getData(staffApi.GET('/broadcasts'));
      return getDetailRoute(items[0]?.id ?? '');
    },
    deviceOptions: { locationPermission: 'granted' },
    getReadyElement: ({ page }) => page.getByText(/\d\sm/),
  },
];
