import { DealEditorScreen } from '../../screens/staff/deals/DealEditorScreen';
import { DepartureEditorScreen } from '../../screens/staff/departures/DepartureEditorScreen';
import { PackageDeparturesScreen } from '../../screens/staff/departures/PackageDeparturesScreen';
import { DestinationEditorScreen } from '../../screens/staff/destinations/DestinationEditorScreen';
import { PackageEditorScreen } from '../../screens/staff/packageEditor/PackageEditorScreen';
import { PackageOverviewScreen } from '../../screens/staff/packageEditor/PackageOverviewScreen';
import { PackagePreviewScreen } from '../../screens/staff/packageEditor/PackagePreviewScreen';
import { ReelEditorScreen } from '../../screens/staff/reels/ReelEditorScreen';
import type { StaffCatalogueParams } from '../../routes/staffCatalogue';
import type { ScreenDefinitions } from '../../routes/screenProps';

export const staffCatalogueScreens: ScreenDefinitions<StaffCatalogueParams> = {
  PackageOverview: { component: PackageOverviewScreen, access: 'staff' },
  PackageEditor: { component: PackageEditorScreen, access: 'staff' },
  PackagePreview: { component: PackagePreviewScreen, access: 'staff' },
  PackageDepartures: { component: PackageDeparturesScreen, access: 'staff' },
  DepartureEditor: { component: DepartureEditorScreen, access: 'staff' },
  DealEditor: { component: DealEditorScreen, access: 'staff' },
  ReelEditor: { component: ReelEditorScreen, access: 'staff' },
  DestinationEditor: { component: DestinationEditorScreen, access: 'staff' },
};
