import type { ReactNode } from 'react';
import { Icon } from '../content/Icon';
import { ListRow, type ListRowProps } from './ListRow';

const ICONS_BY_ROLE = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface OptionRowProps extends Omit<ListRowProps, 'role' | 'aria-checked'> {
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function OptionRow({
  selected,
  role = 'radio',
  trailing,
  ...rowProps
}: OptionRowProps): ReactNode {
  const icons = ICONS_BY_ROLE[role];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={selected}
      trailing={
        <>
          {trailing}
          {selected ? (
            <Icon name={icons.checked} size={24} color="primary" />
          ) : (
            <Icon
              name={icons.unchecked}
              size={24}
              color={rowProps.disabled ? 'border' : 'textSecondary'}
            />
          )}
        </>
      }
    />
  );
}
