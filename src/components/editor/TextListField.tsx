import { useState, type ReactNode } from 'react';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { FieldError } from '../forms/FieldFrame';
import { TextField } from '../forms/TextField';
import { Column, Row } from '../layout/Flex';
import { trimText } from '../../utils/text';

interface TextListFieldProps {
  /** Names one entry, such as "Highlight". */
  itemLabel: string;
  placeholder: string;
  items: string[];
  maxItemCount: number;
  maxItemLength: number;
  error?: string;
  onChange: (items: string[]) => void;
}

export function removeBlankItems(items: string[]): string[] {
  return items.map((item) => trimText(item)).filter(Boolean);
}

/** One text field for each entry. Pass the result through `removeBlankItems`. */
export function TextListField({
  itemLabel,
  placeholder,
  items,
  maxItemCount,
  maxItemLength,
  error,
  onChange,
}: TextListFieldProps): ReactNode {
  const [hasAddedRow, setHasAddedRow] = useState(false);
  const rows = items.length > 0 ? items : [''];
  const noun = itemLabel.toLowerCase();

  function addRow(): void {
    setHasAddedRow(true);
    onChange([...rows, '']);
  }

  return (
    <Column gap={8}>
      {rows.map((text, index) => (
        <TextField
          key={index}
          hideLabel
          label={`${itemLabel} ${index + 1}`}
          placeholder={index === 0 ? placeholder : itemLabel}
          value={text}
          maxLength={maxItemLength}
          autoFocus={hasAddedRow && index === rows.length - 1}
          onChangeText={(newText) =>
            onChange(
              rows.map((row, rowIndex) => (rowIndex === index ? newText : row)),
            )
          }
          trailing={
            items.length > 0 && (
              <IconButton
                icon="close"
                label={`Remove ${noun} ${index + 1}`}
                variant="plain"
                iconColor="textSecondary"
                onPress={() =>
                  onChange(rows.filter((_row, rowIndex) => rowIndex !== index))
                }
              />
            )
          }
        />
      ))}
      <FieldError message={error} />
      {rows.length < maxItemCount && (
        <Row>
          <Button
            compact
            variant="tonal"
            icon="add"
            label={`Add ${noun}`}
            onPress={addRow}
          />
        </Row>
      )}
    </Column>
  );
}
