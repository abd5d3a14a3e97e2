import { findText, getButton, getProgressBar } from '../pages/locators';
import { getData, type ScreenState } from '../support';

function arrangeTemplateForm(templateId: string): ScreenState['arrange'] {
  return async ({ staffApi }) => {
    const { items } = await getData(staffApi.GET('/staff/broadcast-templates'));
    return {
      name: 'StaffTemplateForm',
      params: { template: items.find(({ id }) => id === templateId) },
    };
  };
}

const states: ScreenState[] = [
  {
    name: 'templates',
    route: { name: 'StaffTemplates' },
    getReadyElement: findText('common.categories.general'),
  },
  {
    name: 'templates-loading',
    route: { name: 'StaffTemplates' },
    responses: { '/staff/broadcast-templates': 'pending' },
    getReadyElement: getProgressBar,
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
    act: device =>
      device.page
        .getByRole('button', { name: device.t('common.time.today') })
        .click(),
    getReadyElement: findText('common.time.yesterday'),
  },
  {
    name: 'template-time',
    arrange: arrangeTemplateForm('bearSighting'),
    act: device =>
      device.page
        .getByRole('button', { name: device.t('staffOrders.fields.choose') })
        .click(),
    getReadyElement: findText('staffOrders.fields.japanTime'),
  },
  {
    name: 'template-invalid',
    arrange: arrangeTemplateForm('bearSighting'),
    act: device =>
      getButton(device, device.t('staffOrders.templates.create')).click(),
    getReadyElement: findText('staffOrders.required.districts'),
  },
  {
    name: 'template-offline',
    arrange: arrangeTemplateForm('testBroadcast'),
    act: async device => {
      await device.setOnline(false);
      await getButton(device, device.t('staffOrders.templates.create')).click();
    },
    getReadyElement: findText('common.retry'),
  },
];

export const screenStates = states.map<ScreenState>(state => ({
  seed: 'minimal',
  staffRole: 'editor',
  ...state,
}));
