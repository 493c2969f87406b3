import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { FieldProps } from '../forms/FieldFrame';
import { SelectField } from '../forms/SelectField';
import { Sheet } from '../layout/Sheet';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { api } from '../../services/api/generatedApi';
import { OffSaleNotice } from './OffSaleNotice';
import { PackageOptions } from './PackageOptions';

interface PackageFieldProps extends Pick<FieldProps, 'hint' | 'error'> {
  packageId: string | null;
  /** Offers "No package". */
  isOptional?: boolean;
  /** Shown while the chosen package is off sale. */
  offSaleMessage: string;
  onChange: (packageId: string | null) => void;
}

export function PackageField({
  packageId,
  isOptional,
  offSaleMessage,
  onChange,
  ...fieldProps
}: PackageFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { data, failure } = useQuery(
    api.endpoints.getEditablePackage,
    packageId ? { id: packageId } : skipToken,
  );

  function choosePackage(newPackageId: string | null): void {
    onChange(newPackageId);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        label="Package"
        valueLabel={data?.title}
        placeholder={packageId && !failure ? 'Loading…' : 'Choose a package'}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {data?.active === false && <OffSaleNotice message={offSaleMessage} />}
      {isOpen && (
        <Sheet title="Choose a package" onClose={() => setIsOpen(false)}>
          <PackageOptions
            selectedIds={packageId ? [packageId] : []}
            onPress={choosePackage}
            onPressNone={isOptional ? () => choosePackage(null) : undefined}
          />
        </Sheet>
      )}
    </>
  );
}
