import type { ComponentProps, ReactNode } from 'react';
import { MAX_FONT_SCALE, useTypography } from '../../theme/typography';
import { Column } from '../layout/Flex';
import { Icon } from './Icon';
import { useFontScale } from '../../hooks/device/useFontScale';

/** An icon centred on the first line of the body text beside it, at any text size. */
export function FirstLineIcon(props: ComponentProps<typeof Icon>): ReactNode {
  const fontScale = useFontScale();
  const minHeight =
    useTypography().body.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Column justify="center" style={{ minHeight }}>
      <Icon {...props} />
    </Column>
  );
}
