import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Picture } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { Card } from '../layout/Card';
import { Column } from '../layout/Flex';
import { Photo } from './Photo';
import { Text } from './Text';

interface MediaCardProps {
  picture: Picture | null;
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
  return (
    <Card onPress={onPress} style={styles.card}>
      <Photo source={picture?.thumbUrl} style={styles.thumbnail} />
      <Column grow gap={4}>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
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
