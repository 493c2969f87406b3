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
import { HotelEditorScreen } from '../../screens/staff/hotels/HotelEditorScreen';
import { AddOnEditorScreen } from '../../screens/staff/rateCard/AddOnEditorScreen';
import { RateCardEditorScreen } from '../../screens/staff/rateCard/RateCardEditorScreen';
import { PackageSeasonsScreen } from '../../screens/staff/seasons/PackageSeasonsScreen';
import { SeasonEditorScreen } from '../../screens/staff/seasons/SeasonEditorScreen';

export const staffCatalogueScreens: ScreenDefinitions<StaffCatalogueParams> = {
  PackageOverview: { component: PackageOverviewScreen, access: 'staff' },
  PackageEditor: { component: PackageEditorScreen, access: 'staff' },
  PackagePreview: { component: PackagePreviewScreen, access: 'staff' },
  PackageDepartures: { component: PackageDeparturesScreen, access: 'staff' },
  DepartureEditor: { component: DepartureEditorScreen, access: 'staff' },
  DealEditor: { component: DealEditorScreen, access: 'staff' },
  ReelEditor: { component: ReelEditorScreen, access: 'staff' },
  DestinationEditor: { component: DestinationEditorScreen, access: 'staff' },
  RateCardEditor: { component: RateCardEditorScreen, access: 'staff' },
  AddOnEditor: { component: AddOnEditorScreen, access: 'staff' },
  PackageSeasons: { component: PackageSeasonsScreen, access: 'staff' },
  SeasonEditor: { component: SeasonEditorScreen, access: 'staff' },
  HotelEditor: { component: HotelEditorScreen, access: 'staff' },
};
