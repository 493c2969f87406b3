import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/content/Icon';
import { Photo, type PhotoProps } from '../../components/content/Photo';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { radii } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';

interface PictureTileProps extends Pick<PhotoProps, 'source'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  minHeight: number;
  onPress: () => void;
}

export function PictureTile({
  source,
  title,
  subtitle,
  icon,
  minHeight,
  onPress,
}: PictureTileProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Photo gradient source={source} style={[styles.photo, { minHeight }]}>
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
      </Photo>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: {
    justifyContent: 'flex-end',
    gap: 4,
    padding: 12,
    borderRadius: radii.card,
  },
});
