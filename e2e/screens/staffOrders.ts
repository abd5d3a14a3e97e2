import type { Schemas } from '../../src/api/types';
import { findText, getButton, getProgressBar } from '../pages/locators';
import {
  type Device,
  type Route,
  type ScreenState,
  type StaffApi,
} from '../support';
import { getShelterId, issueOrder } from '../support/orders';

const REVIEW_ROUTE: Route = {
  name: 'StaffOrderReview',
  params: {
    command: {
      kind: 'issue',
      input: {
        level: 4,
        hazard: 'landslide',
        districtIds: ['honmachi', 'narato', 'yuzukizawa'],
        shelterIds: ['若葉小学校', '若葉町民体育館'].map(getShelterId),
      },
    },
  },
};

/** Issues two orders and returns the level 4 one. */
async function issueTwoOrders(staffApi: StaffApi) {
  await issueOrder(staffApi, {
    level: 3,
    districtIds: ['kirigairi', 'asahinata'],
  });
  const { orders } = await issueOrder(staffApi);
  return orders.items[0];
}

function arrangeOrderRoute(name: string): ScreenState['arrange'] {
  return async ({ staffApi }) => ({
    name,
    params: { order: await issueTwoOrders(staffApi) },
  });
}

function arrangeLiftReview(
  reason: Schemas['OrderLiftReason'],
): ScreenState['arrange'] {
  return async ({ staffApi }) => {
    await issueOrder(staffApi, { level: 3 });
    await issueOrder(staffApi);
    const input = {
      hazard: 'landslide',
      districtIds: ['honmachi', 'narato'],
      reason,
    };
    return {
      name: 'StaffOrderReview',
      params: { command: { kind: 'lift', input } },
    };
  };
}

function findSendButton(
  effect: 'issue' | Schemas['OrderLiftReason'],
): ScreenState['getReadyElement'] {
  return ({ page, t }) =>
    page.getByRole('button', {
      name: t(`staffOrders.review.submit.${effect}`, { level: 4 }),
      disabled: false,
    });
}

async function sendOrder(device: Device, beforeSend: () => Promise<unknown>) {
  const button = findSendButton('issue')(device);
  await button.waitFor();
  await beforeSend();
  await button.click();
}

const states: ScreenState[] = [
  {
    name: 'editor-empty',
    route: { name: 'StaffOrderEditor' },
    getReadyElement: findText('staffOrders.editor.chooseHazardFirst'),
  },
  {
    name: 'editor-invalid',
    route: { name: 'StaffOrderEditor' },
    act: device => getButton(device, device.t('staff.editor.review')).click(),
    getReadyElement: findText('staffOrders.required.level'),
  },
  {
    name: 'editor-filled',
    route: { name: 'StaffOrderEditor' },
    async act({ page, t }) {
      const getCheckboxes = (name: string) =>
        page.getByRole('group', { name }).getByRole('checkbox');
      await page
        .getByRole('radio', { name: t('common.hazards.landslide') })
        .click();
      for (const index of [1, 3, 5]) {
        await getCheckboxes(t('staffOrders.fields.districts'))
          .nth(index)
          .click();
      }
      await getCheckboxes(t('staffOrders.fields.shelters')).first().click();
      await page.getByRole('radio').nth(1).click();
    },
    getReadyElement: findText('staffOrders.editor.openShelters'),
  },
  {
    name: 'editor-offline',
    route: { name: 'StaffOrderEditor' },
    act: async device => {
      await device.setOnline(false);
      await device.page
        .getByRole('radio', { name: device.t('common.hazards.earthquake') })
        .click();
    },
    getReadyElement: findText('staffOrders.editor.earthquakeLevel'),
  },
  {
    name: 'change',
    arrange: arrangeOrderRoute('StaffOrderEditor'),
    getReadyElement: findText('staffOrders.editor.newLevel'),
  },
  {
    name: 'lift',
    arrange: arrangeOrderRoute('StaffOrderLift'),
    getReadyElement: findText('staffOrders.lift.reason'),
  },
  {
    name: 'lift-error',
    arrange: arrangeOrderRoute('StaffOrderLift'),
    responses: { '/staff/evacuation-orders': 503 },
    getReadyElement: findText('common.retry'),
  },
  {
    name: 'lift-gone',
    arrange: arrangeOrderRoute('StaffOrderLift'),
    responses: {
      '/staff/evacuation-orders': { json: { items: [], revision: 1 } },
    },
    getReadyElement: findText('staffOrders.active.gone'),
  },
  {
    name: 'review',
    route: REVIEW_ROUTE,
    getReadyElement: findSendButton('issue'),
  },
  {
    name: 'review-lifting',
    arrange: arrangeLiftReview('ended'),
    getReadyElement: findSendButton('ended'),
  },
  {
    name: 'review-retraction',
    arrange: arrangeLiftReview('issuedInError'),
    getReadyElement: findSendButton('issuedInError'),
  },
  {
    name: 'review-loading',
    route: REVIEW_ROUTE,
    responses: { '/staff/evacuation-orders/preview': 'pending' },
    getReadyElement: getProgressBar,
  },
  {
    name: 'review-error',
    route: REVIEW_ROUTE,
    responses: { '/staff/evacuation-orders/preview': 503 },
    getReadyElement: findText('common.retry'),
  },
  {
    name: 'review-refused',
    route: REVIEW_ROUTE,
    arrange: async ({ staffApi }) => void (await issueOrder(staffApi)),
    getReadyElement: findText('staffOrders.refusals.alreadyActive'),
  },
  {
    name: 'review-offline',
    route: REVIEW_ROUTE,
    act: device => sendOrder(device, () => device.setOnline(false)),
    getReadyElement: findText('staff.review.unconfirmed'),
  },
  {
    name: 'review-conflict',
    // The colleague's order would cover the notice with its banner.
    deviceOptions: { notificationPermission: 'denied' },
    route: REVIEW_ROUTE,
    act: (device, { staffApi }) =>
      sendOrder(device, () =>
        issueOrder(staffApi, { level: 5, districtIds: ['narato'] }),
      ),
    getReadyElement: findText('staffOrders.review.conflict'),
  },
];

export const screenStates = states.map<ScreenState>(state => ({
  seed: 'minimal',
  staffRole: 'editor',
  ...state,
}));
