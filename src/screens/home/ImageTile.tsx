import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/content/Icon';
import {
  CoverImage,
  type CoverImageProps,
} from '../../components/content/CoverImage';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { radii } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';

interface ImageTileProps extends Pick<CoverImageProps, 'source'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  minHeight: number;
  onPress: () => void;
}

export function ImageTile({
  source,
  title,
  subtitle,
  icon,
  minHeight,
  onPress,
}: ImageTileProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <CoverImage
        gradient
        source={source}
        style={[styles.image, { minHeight }]}
      >
        {icon && <Icon name={icon} size={28} color="onHeader" />}
        <View>
          <Text
            variant="subheading"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="onHeader"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
      </CoverImage>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: {
    justifyContent: 'flex-end',
    gap: 4,
    padding: 12,
    borderRadius: radii.card,
  },
});
