import { useIsFocused } from '@react-navigation/native';
import { setAudioModeAsync } from 'expo-audio';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/content/Text';
import { IconButton } from '../../components/controls/IconButton';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FailureNotice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { StatusBarShade } from '../../components/layout/HeroImage';
import { Screen } from '../../components/layout/Screen';
import { QueryView } from '../../components/feedback/QueryView';
import { useIsForeground } from '../../hooks/device/useIsForeground';
import { usePagedQuery } from '../../hooks/queries/usePagedQuery';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import { api } from '../../services/api/generatedApi';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { ReelFeed } from './ReelFeed';

export function ReelsScreen({
  navigation,
  route,
}: ScreenProps<'Reels'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const reels = usePagedQuery(api.endpoints.listReels, {});
  const [isMuted, setIsMuted] = useState(true);

  // Muted reels leave other apps' audio playing. Unmuting overrides the silent switch.
  useEffect(() => {
    setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: isMuted ? 'mixWithOthers' : 'doNotMix',
    }).catch((error: unknown) =>
      console.warn(`setAudioModeAsync failed (isMuted=${isMuted})`, error),
    );
  }, [isMuted]);

  if (!reels.data?.items.length) {
    return (
      <Screen
        header={<Header title={t('reels.title')} onBack={navigation.goBack} />}
      >
        <QueryView query={reels} skeletonHeights={[520, 68]}>
          {() => (
            <EmptyState
              icon="play"
              title={t('reels.emptyTitle')}
              message={t('reels.emptyMessage')}
              action={{
                label: t('catalogue.browsePackages'),
                onPress: () =>
                  navigation.popTo('Main', { screen: 'Explore', params: {} }),
              }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  return (
    <View style={styles.screen}>
      <ReelFeed
        reels={reels.data.items}
        initialReelId={route.params?.reelId}
        isVisible={isFocused && isForeground}
        isMuted={isMuted}
        onEndReached={reels.loadNextPage}
        onOpenPackage={(packageId) =>
          navigation.navigate('Package', { packageId })
        }
      />
      <StatusBarShade />
      <View style={[styles.topBar, { top: insets.top + 12 }]}>
        <Row gap={12}>
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            isRepeatable
            variant="header"
            onPress={navigation.goBack}
          />
          <Text
            grow
            role="heading"
            variant="heading"
            color="onHeader"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t('reels.title')}
          </Text>
          <IconButton
            icon={isMuted ? 'volume-mute' : 'volume-high'}
            label={isMuted ? t('reels.unmute') : t('reels.mute')}
            variant="header"
            onPress={() => setIsMuted(!isMuted)}
          />
        </Row>
        <View style={styles.banner}>
          <ConnectionBanner />
        </View>
        <FailureNotice
          failure={reels.nextPageFailure}
          onRetry={reels.loadNextPage}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.onImageControl },
  topBar: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    gap: 8,
  },
  banner: { borderRadius: radii.button, overflow: 'hidden' },
}));
