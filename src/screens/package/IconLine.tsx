import type { ReactNode } from 'react';
import { FirstLineIcon } from '../../components/content/FirstLineIcon';
import type { IconName } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Row } from '../../components/layout/Flex';
import type { ColorName } from '../../theme/colors';

interface IconLineProps {
  icon: IconName;
  text: string;
  iconColor?: ColorName;
  textColor?: ColorName;
}

export function IconLine({
  icon,
  text,
  iconColor,
  textColor = 'textSecondary',
}: IconLineProps): ReactNode {
  return (
    <Row gap={6} align="flex-start">
      <FirstLineIcon name={icon} size={19} color={iconColor} />
      <Text grow color={textColor}>
        {text}
      </Text>
    </Row>
  );
}
