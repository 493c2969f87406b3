import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import type { Weather } from '../../hooks/queries/useWeather';
import { t } from '../../i18n/i18n';
import type { ColorName } from '../../theme/colors';
import { sizes } from '../../theme/metrics';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Flex';

interface WeatherSourceProps {
  weather: Weather;
  color?: ColorName;
}

/** The age of stale readings, and the links that the provider's licence requires. */
export function WeatherSource({
  weather: { ageLabel, credit },
  color = 'textSecondary',
}: WeatherSourceProps): ReactNode {
  if (!ageLabel && !credit) return null;
  return (
    <Row wrap>
      {ageLabel ? (
        <Text variant="caption" color={color}>
          {t('weather.readingAge', { ageLabel })}
        </Text>
      ) : null}
      {credit && (
        <>
          <CreditLink label={credit.text} url={credit.url} color={color} />
          <CreditLink
            label={credit.licenceName}
            url={credit.licenceUrl}
            color={color}
          />
        </>
      )}
    </Row>
  );
}

function CreditLink({
  label,
  url,
  color,
}: {
  label: string;
  url: string;
  color: ColorName;
}): ReactNode {
  const { openWebPage } = useExternalLinks();
  return (
    <Touchable role="link" onPress={() => openWebPage(url)} style={styles.link}>
      <Text variant="caption" color={color} style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    marginVertical: -14,
    paddingVertical: 14,
  },
  linkLabel: { textDecorationLine: 'underline' },
});
