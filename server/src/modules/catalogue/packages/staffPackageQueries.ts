import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../../database/query.ts';
import { type CreationKey } from '../../../http/pagination.ts';
import type { SearchTerm } from '../../../shared/searchTerms.ts';
import {
  buildPackageSummaryJoins,
  packageSummaryColumns,
  type PackageSummaryRow,
  type PackageValues,
} from './packageQueries.ts';
import { buildTextMatchJoin } from '../search/searchTextQueries.ts';
import type { EditablePackage, StaffPackageSearch } from '../staffSchemas.ts';
import { packageAvailability } from '../departures/availabilityQueries.ts';
import { buildKeysetClauses } from '../../../database/keyset.ts';

export function listStaffPackageRows(
  database: Database,
  { active, cursor }: StaffPackageSearch,
  terms: SearchTerm[],
  now: Date,
): Promise<(PackageSummaryRow & CreationKey)[]> {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    { createdAt: sql`created_at`, id: sql`id` },
    cursor,
  );
  return queryRows(
    database,
    sql`
      WITH page AS (
        SELECT id FROM packages ${buildTextMatchJoin(terms)}
        WHERE coalesce(active = ${active}, true) AND ${isAfterCursor}
        ${orderAndLimit}
      )
      SELECT ${packageSummaryColumns}, packages.created_at
      FROM page JOIN packages USING (id) ${buildPackageSummaryJoins(now)}
      ORDER BY packages.created_at DESC, packages.id DESC`,
  );
}

export interface EditablePackageRow
  extends PackageValues, Pick<EditablePackage, 'pricePerPersonPaise'> {
  id: string;
  availability: EditablePackage['availability'];
  meals: EditablePackage['meals'];
  transport: EditablePackage['transport'];
  hasBookings: boolean;
  hasBookedSeats: boolean;
}

export function findEditablePackage(
  database: Database,
  packageId: string,
): Promise<EditablePackageRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT id, title, summary, category, days, price_per_person_paise, itinerary,
        inclusions, exclusions, destination_ids, image_ids AS images,
        highest_altitude_metres, min_age, max_age, checklist, featured, active,
        ${packageAvailability} AS availability,
        meals, transport, tiers, add_ons, free_under_age, withdrawn_ids,
        EXISTS (
          SELECT FROM departures JOIN bookings ON bookings.departure_id = departures.id
          WHERE departures.package_id = packages.id
        ) AS has_bookings,
        EXISTS (
          SELECT FROM departures WHERE package_id = packages.id AND seats_booked > 0
        ) AS has_booked_seats
      FROM packages WHERE id = ${packageId}`,
  );
}
