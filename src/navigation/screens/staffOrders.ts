import type { BroadcastTemplate } from '../../api/broadcastTemplates';
import type { EvacuationOrder } from '../../api/evacuationOrders';
import type { OrderCommand } from '../../orders/orderCommand';
import { StaffOrderEditorScreen } from '../../screens/staff/orders/StaffOrderEditorScreen';
import { StaffOrderLiftScreen } from '../../screens/staff/orders/StaffOrderLiftScreen';
import { StaffOrderReviewScreen } from '../../screens/staff/orders/StaffOrderReviewScreen';
import { StaffTemplateFormScreen } from '../../screens/staff/templates/StaffTemplateFormScreen';
import { StaffTemplatesScreen } from '../../screens/staff/templates/StaffTemplatesScreen';
import type { ScreenMap } from '../routes';

declare module '../routes' {
  interface RouteParams {
    /** Issues a new order, or changes the level of `order`. */
    StaffOrderEditor: { order: EvacuationOrder } | undefined;
    StaffOrderLift: { order: EvacuationOrder };
    StaffOrderReview: { command: OrderCommand };
    StaffTemplates: undefined;
    StaffTemplateForm: { template: BroadcastTemplate };
  }
}

export const staffOrderScreens: ScreenMap = {
  StaffOrderEditor: StaffOrderEditorScreen,
  StaffOrderLift: StaffOrderLiftScreen,
  StaffOrderReview: StaffOrderReviewScreen,
  StaffTemplates: StaffTemplatesScreen,
  StaffTemplateForm: StaffTemplateFormScreen,
};
