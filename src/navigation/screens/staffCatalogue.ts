import { DealEditorScreen } from '../../screens/staffDeals/DealEditorScreen';
import { DepartureEditorScreen } from '../../screens/staffDepartures/DepartureEditorScreen';
import { PackageDeparturesScreen } from '../../screens/staffDepartures/PackageDeparturesScreen';
import { DestinationEditorScreen } from '../../screens/staffDestinations/DestinationEditorScreen';
import { PackageEditorScreen } from '../../screens/staffPackageEditor/PackageEditorScreen';
import { PackageOverviewScreen } from '../../screens/staffPackageEditor/PackageOverviewScreen';
import { PackagePreviewScreen } from '../../screens/staffPackageEditor/PackagePreviewScreen';
import { ReelEditorScreen } from '../../screens/staffReels/ReelEditorScreen';
import type { StaffCatalogueParams } from '../params/staffCatalogue';
import type { ScreenDefinitions } from '../routes';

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
