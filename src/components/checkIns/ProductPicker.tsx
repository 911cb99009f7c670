import type React from 'react';
import { useState } from 'react';

import { Button, FieldError, NameSheet, SelectField } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectProductOptions } from '@/store/selectors/checkInSelectors';
import { findOrAddProduct } from '@/store/thunks/checkInThunks';

interface ProductPickerProps {
  value: string | null;
  error: string | undefined;
  onChange: (medicationId: string) => void;
}

export const ProductPicker: React.FC<ProductPickerProps> = ({ value, error, onChange }) => {
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectProductOptions);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {options.length > 0 && (
        <SelectField
          label="Medication or product"
          options={options}
          value={value}
          error={error}
          onChange={onChange}
        />
      )}
      <Button
        variant="secondary"
        icon="add"
        label="Add a new product"
        onPress={() => setIsSheetOpen(true)}
      />
      {options.length === 0 && <FieldError message={error} />}
      {isSheetOpen && (
        <NameSheet
          title="New product"
          label="Product name"
          onAdd={name => onChange(dispatch(findOrAddProduct(name)))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
