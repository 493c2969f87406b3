import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Badge } from '../../../components/content/Badge';
import { InitialCircle } from '../../../components/content/InitialCircle';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { OptionRow } from '../../../components/controls/OptionRow';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { RowGroup } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useQuery } from '../../../hooks/queries/useQuery';
import {
  api,
  type Driver,
  type ListedDriver,
} from '../../../services/api/generatedApi';
import { formatDateRange, type CalendarDate } from '../../../utils/dates';
import { DriverFields } from './DriverFields';
import { SupplierPicker } from './SupplierPicker';
import { useDriverForm } from './useDriverForm';
import { useDriverSearch } from './useDriverSearch';

interface DriverPickerProps {
  startDate: CalendarDate;
  endDate: CalendarDate;
  selectedId: string | undefined;
  onSelect: (driver: Driver) => void;
  onCancel: () => void;
}

/** For a sheet: chooses a saved driver, or saves a new one and chooses them. */
export function DriverPicker(props: DriverPickerProps): ReactNode {
  const { startDate, endDate } = props;
  const query = useQuery(api.endpoints.listDrivers, { startDate, endDate });
  return (
    <QueryView inline query={query} skeletonHeights={[44, 200]}>
      {({ items }) => <DriverOptions {...props} drivers={items} />}
    </QueryView>
  );
}

function DriverOptions({
  drivers,
  startDate,
  endDate,
  selectedId,
  onSelect,
  onCancel,
}: DriverPickerProps & { drivers: ListedDriver[] }): ReactNode {
  const { searchField, matchingDrivers } = useDriverSearch(drivers);
  return (
    <SupplierPicker
      hasSavedSuppliers={drivers.length > 0}
      prompt={formatDateRange(startDate, endDate)}
      createLabel="New driver"
      renderCreateForm={(closeForm) => (
        <NewDriverForm onSaved={onSelect} onCancel={closeForm} />
      )}
      onCancel={onCancel}
    >
      {searchField}
      {matchingDrivers.length === 0 ? (
        <Notice message="No drivers match. Try another word, or add a new driver." />
      ) : (
        <RowGroup>
          {sortBy(matchingDrivers, ['isBusy']).map((driver) => (
            <OptionRow
              key={driver.id}
              title={driver.name}
              subtitle={driver.vehicle ?? undefined}
              leading={<InitialCircle name={driver.name} />}
              trailing={
                driver.isBusy &&
                driver.id !== selectedId && (
                  <Badge tone="warning" label="Busy" />
                )
              }
              selected={driver.id === selectedId}
              onPress={() => onSelect(driver)}
            />
          ))}
        </RowGroup>
      )}
    </SupplierPicker>
  );
}

function NewDriverForm({
  onSaved,
  onCancel,
}: {
  onSaved: (driver: Driver) => void;
  onCancel: () => void;
}): ReactNode {
  const { form, saveDriver } = useDriverForm(undefined);
  const submission = useFormSubmit(form, async (values) =>
    onSaved(await saveDriver(values)),
  );
  return (
    <Column gap={16}>
      <Text color="textSecondary">
        Save a driver once, and give them any trip with a tap.
      </Text>
      <DriverFields control={form.control} />
      <FailureNotice failure={submission.failure} />
      <Button
        needsNetwork
        label="Save driver"
        loading={submission.isSubmitting}
        onPress={submission.submit}
      />
      <Button compact variant="tonal" label="Cancel" onPress={onCancel} />
    </Column>
  );
}
