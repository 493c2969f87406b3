import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Flex';
import { Section } from '../../components/layout/Section';
import { useIsNarrow } from '../../hooks/device/useIsNarrow';
import { t } from '../../i18n/i18n';
import type { TravelPackage } from '../../services/api/generatedApi';
import { IconLine } from './IconLine';

export function InclusionsSection({
  travelPackage: { inclusions, exclusions },
}: {
  travelPackage: Pick<TravelPackage, 'inclusions' | 'exclusions'>;
}): ReactNode {
  const cellStyle = useIsNarrow() ? styles.fullCell : styles.halfCell;
  if (inclusions.length + exclusions.length === 0) return null;
  return (
    <Section title={t('travelPackage.inclusions')}>
      <Row wrap gap={10} align="flex-start">
        {inclusions.map((text, index) => (
          <View
            key={index}
            accessible
            aria-label={t('travelPackage.included', { text })}
            style={cellStyle}
          >
            <IconLine
              icon="checkmark-circle"
              iconColor="primary"
              textColor="textPrimary"
              text={text}
            />
          </View>
        ))}
      </Row>
      {exclusions.length > 0 && (
        <Row wrap gap={10} align="flex-start">
          {exclusions.map((text, index) => (
            <View
              key={index}
              accessible
              aria-label={t('travelPackage.notIncluded', { text })}
              style={cellStyle}
            >
              <IconLine icon="close-circle-outline" text={text} />
            </View>
          ))}
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  halfCell: { width: '48%' },
  fullCell: { width: '100%' },
});
