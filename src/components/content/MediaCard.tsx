import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import type { StoredImage } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { preventBreaksAfterNumbers } from '../../utils/text';
import { Card } from '../layout/Card';
import { Column } from '../layout/Flex';
import { CoverImage } from './CoverImage';
import { Text } from './Text';

interface MediaCardProps {
  picture: StoredImage | null;
  title: string;
  subtitle: string;
  onPress?: () => void;
  children?: ReactNode;
}

/** A thumbnail beside a title, for a package, a booking or a departure. */
export function MediaCard({
  picture,
  title,
  subtitle,
  onPress,
  children,
}: MediaCardProps): ReactNode {
  const isExtraNarrow = useIsExtraNarrow();
  return (
    <Card onPress={onPress} style={styles.card}>
      <CoverImage source={picture?.thumbUrl} style={styles.thumbnail} />
      <Column grow gap={4}>
        <Text variant="subheading" numberOfLines={isExtraNarrow ? 4 : 2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {preventBreaksAfterNumbers(subtitle)}
        </Text>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 10,
    paddingRight: 12,
  },
  thumbnail: {
    width: 84,
    minHeight: 84,
    alignSelf: 'stretch',
    borderRadius: radii.field,
  },
});
