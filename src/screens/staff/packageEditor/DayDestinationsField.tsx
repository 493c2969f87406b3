import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { DestinationChips } from '../../../components/editor/DestinationChips';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api } from '../../../services/api/generatedApi';
import type { PackageFieldsProps } from './usePackageForm';

/** Offers the package's own destinations, in the order of the trip. */
export function DayDestinationsField({
  control,
  index,
}: Pick<PackageFieldsProps, 'control'> & { index: number }): ReactNode {
  const destinations =
    useQuery(api.endpoints.listDestinations, undefined).data?.items ?? [];
  const packageDestinationIds = useWatch({ control, name: 'destinationIds' });
  const {
    field: { value, onChange },
  } = useController({ control, name: `itinerary.${index}.destinationIds` });
  return (
    <DestinationChips
      label={`Day ${index + 1} visits`}
      destinations={packageDestinationIds.flatMap(
        (id) => destinations.find((destination) => destination.id === id) ?? [],
      )}
      selectedIds={value}
      onChange={onChange}
    />
  );
}
