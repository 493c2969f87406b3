import type { ReactNode } from 'react';
import type { IconName } from '../../components/content/Icon';
import { IconCircle } from '../../components/content/IconCircle';
import { Text } from '../../components/content/Text';
import { ListRow, type ListRowProps } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/Card';
import { Column } from '../../components/layout/Flex';
import type { Tone } from '../../theme/colors';

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap={8}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}

interface SettingsIconProps {
  icon: IconName;
  tone?: Tone;
}

export function SettingsIcon(props: SettingsIconProps): ReactNode {
  return <IconCircle {...props} size={36} />;
}

export function SettingsRow({
  icon,
  tone,
  ...rowProps
}: ListRowProps & SettingsIconProps): ReactNode {
  return (
    <ListRow {...rowProps} leading={<SettingsIcon icon={icon} tone={tone} />} />
  );
}
