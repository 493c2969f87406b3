import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SharePackageButton } from '../../components/catalogue/SharePackageButton';
import { WishlistButton } from '../../components/catalogue/WishlistButton';
import { IconButton } from '../../components/controls/IconButton';
import { Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { t } from '../../i18n/i18n';
import type { TravelPackage } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';

interface PackageTopBarProps {
  travelPackage: TravelPackage;
  isOverGallery: boolean;
  onBack: () => void;
}

export function PackageTopBar({
  travelPackage,
  isOverGallery,
  onBack,
}: PackageTopBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  if (!isOverGallery) {
    return (
      <View style={styles.bar}>
        <Header
          title={travelPackage.title}
          onBack={onBack}
          actions={
            <WishlistButton travelPackage={travelPackage} variant="header" />
          }
        />
      </View>
    );
  }
  return (
    <Row
      justify="space-between"
      style={[styles.bar, styles.floating, { top: insets.top + 12 }]}
    >
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        isRepeatable
        variant="overlay"
        onPress={onBack}
      />
      <Row>
        <SharePackageButton travelPackage={travelPackage} variant="overlay" />
        <WishlistButton travelPackage={travelPackage} variant="overlay" />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  floating: { paddingHorizontal: spacing.screen, pointerEvents: 'box-none' },
});
