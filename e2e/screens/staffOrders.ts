import type { ParseKeys } from 'i18next';

import type { Schemas } from '../../src/api/types';
import {
  getData,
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

function arrangeTemplateForm(templateId: string): ScreenState['arrange'] {
  return async ({ staffApi }) => {
    const { items } = await getData(staffApi.GET('/staff/broadcast-templates'));
    return {
      name: 'StaffTemplateForm',
      params: { template: items.find(({ id }) => id === templateId) },
    };
  };
}

function findText(key: ParseKeys): ScreenState['getReadyElement'] {
  return ({ page, t }) => page.getByText(t(key));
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

async function pressButton({ page }: Device, name: string) {
  await page.getByRole('button', { name }).first().click();
}

const states: ScreenState[] = [
  {
    name: 'console-orders',
    arrange: arrangeOrderRoute('StaffConsole'),
    getReadyElement: findText('staffOrders.active.change'),
  },
  {
    name: 'console-empty',
    route: { name: 'StaffConsole' },
    getReadyElement: findText('staffOrders.active.none'),
  },
  {
    name: 'console-error',
    route: { name: 'StaffConsole' },
    responses: { '/staff/evacuation-orders': 503 },
    getReadyElement: findText('common.retry'),
  },
  {
    name: 'editor-empty',
    route: { name: 'StaffOrderEditor' },
    getReadyElement: findText('staffOrders.editor.chooseHazardFirst'),
  },
  {
    name: 'editor-invalid',
    route: { name: 'StaffOrderEditor' },
    act: device => pressButton(device, device.t('staffOrders.editor.review')),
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
    getReadyElement: ({ page }) => page.getByRole('progressbar'),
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
    async act(device) {
      await device.page
        .getByText(device.t('staffOrders.review.complete'))
        .waitFor();
      await device.setOnline(false);
      await pressButton(
        device,
        device.t('staffOrders.review.submit.issue', { level: 4 }),
      );
    },
    getReadyElement: findText('staffOrders.review.unconfirmed'),
  },
  {
    name: 'review-conflict',
    route: REVIEW_ROUTE,
    async act(device, { staffApi }) {
      await device.page
        .getByText(device.t('staffOrders.review.complete'))
        .waitFor();
      await issueOrder(staffApi, { level: 5, districtIds: ['narato'] });
      await pressButton(
        device,
        device.t('staffOrders.review.submit.issue', { level: 4 }),
      );
    },
    getReadyElement: findText('staffOrders.review.conflict'),
  },
  {
    name: 'templates',
    route: { name: 'StaffTemplates' },
    getReadyElement: findText('common.categories.general'),
  },
  {
    name: 'templates-error',
    route: { name: 'StaffTemplates' },
    responses: { '/staff/broadcast-templates': 503 },
    getReadyElement: findText('common.retry'),
  },
  {
    name: 'template-form',
    arrange: arrangeTemplateForm('plannedWaterOutage'),
    getReadyElement: findText('staffOrders.templates.start'),
  },
  {
    name: 'template-shelters',
    arrange: arrangeTemplateForm('sheltersOpened'),
    getReadyElement: findText('staffOrders.templates.sheltersNote'),
  },
  {
    name: 'template-date',
    arrange: arrangeTemplateForm('bearSighting'),
    act: device => pressButton(device, device.t('common.time.today')),
    getReadyElement: findText('common.time.yesterday'),
  },
  {
    name: 'template-time',
    arrange: arrangeTemplateForm('bearSighting'),
    act: device => pressButton(device, device.t('staffOrders.fields.choose')),
    getReadyElement: findText('staffOrders.fields.japanTime'),
  },
];

export const screenStates = states.map<ScreenState>(state => ({
  seed: 'minimal',
  staffRole: 'editor',
  ...state,
}));
