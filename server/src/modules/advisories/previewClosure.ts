import { sumBy } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { assertValidScope } from './advisoryScope.ts';
import { listPackageImpacts } from './bookingQueries.ts';
import type {
  AdvisoryScope,
  ClosureImpact,
  ClosurePreview,
} from './schemas.ts';

export async function previewClosure(
  context: Context,
  scope: AdvisoryScope,
): Promise<ClosurePreview> {
  await assertValidScope(context.pool, scope, context.clock.now());
  const packages = await listPackageImpacts(
    context.pool,
    scope,
    context.clock.now(),
  );
  const sumField = (field: keyof ClosureImpact): number =>
    sumBy(packages, (impact) => impact[field]);
  return {
    departureCount: sumField('departureCount'),
    anyDateCount: sumField('anyDateCount'),
    bookingCount: sumField('bookingCount'),
    travellerCount: sumField('travellerCount'),
    paidPaise: sumField('paidPaise'),
    duePaise: sumField('duePaise'),
    holdCount: sumField('holdCount'),
    onTripTravellerCount: sumField('onTripTravellerCount'),
    packages,
  };
}
