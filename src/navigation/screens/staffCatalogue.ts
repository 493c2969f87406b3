import type { StaffCatalogueParams } from '../params/staffCatalogue';
import type { ScreenDefinitions } from '../routes';

export const staffCatalogueScreens: Partial<
  ScreenDefinitions<StaffCatalogueParams>
> = {};
