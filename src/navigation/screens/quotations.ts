import { QuotationsScreen } from '../../screens/quotations/QuotationsScreen';
import { QuotationEditorScreen } from '../../screens/staff/quotations/QuotationEditorScreen';
import type { QuotationParams } from '../../routes/quotations';
import type { ScreenDefinitions } from '../../routes/screenProps';

export const quotationScreens: ScreenDefinitions<QuotationParams> = {
  Quotations: {
    component: QuotationsScreen,
    access: 'user',
    path: 'quotations',
  },
  QuotationEditor: { component: QuotationEditorScreen, access: 'staff' },
};
