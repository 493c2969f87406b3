import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logoImage from '../../../assets/images/logo.png';
import signInImage from '../../../assets/images/sign-in.webp';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/layout/Flex';
import { HeroImage } from '../../components/layout/HeroImage';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useIsExtraNarrow, useIsNarrow } from '../../hooks/device/useIsNarrow';
import { t } from '../../i18n/i18n';
import { interpolateNodes } from '../../i18n/interpolateNodes';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { LanguageButton } from './LanguageButton';
import { SignInForm } from './SignInForm';
import {
  ADVANCE_PERCENT,
  BALANCE_DUE_DAYS,
} from '../../../server/src/shared/bookingRules';

interface SignInViewProps {
  skipLabel: string;
  onSkip: () => void;
  onSignedIn?: () => void;
}

export function SignInView({
  skipLabel,
  onSkip,
  onSignedIn,
}: SignInViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const isExtraNarrow = useIsExtraNarrow();
  return (
    <KeyboardAwareScrollView
      bottomOffset={48}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <HeroImage source={signInImage} style={styles.hero}>
        <Row gap={10} justify="space-between">
          <Image source={logoImage} style={styles.logo} />
          {!isExtraNarrow && (
            <Text
              grow
              variant={isNarrow ? 'heading' : 'title'}
              color="onHeader"
              maxFontSizeMultiplier={1}
            >
              {t('common.appName')}
            </Text>
          )}
          <Button
            label={skipLabel}
            variant="overlay"
            compact
            onPress={onSkip}
          />
        </Row>
        <Row justify="flex-end" style={styles.languageRow}>
          <LanguageButton />
        </Row>
      </HeroImage>
      <View style={[styles.panel, { paddingBottom: insets.bottom + 20 }]}>
        <Text role="heading" variant={isNarrow ? 'title' : 'hero'}>
          {t('signIn.headline', { percent: ADVANCE_PERCENT })}
        </Text>
        <Text variant="bodyLarge" color="textSecondary">
          {t('signIn.balanceTerms', { dayCount: BALANCE_DUE_DAYS })}
        </Text>
        <SignInForm onSignedIn={onSignedIn} />
        <Text variant="caption" color="textSecondary" align="center">
          {interpolateNodes(
            (placeholders) => t('signIn.consent', placeholders),
            {
              terms: <PageLink label={t('signIn.terms')} path="/terms" />,
              privacyPolicy: (
                <PageLink label={t('signIn.privacyPolicy')} path="/privacy" />
              ),
            },
          )}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}

function PageLink({ label, path }: { label: string; path: string }): ReactNode {
  const styles = useStyles();
  const { openServerPage } = useExternalLinks();
  return (
    <Text
      role="link"
      variant="caption"
      color="textSecondary"
      onPress={() => openServerPage(path)}
      style={styles.link}
    >
      {label}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 220 },
  languageRow: { marginTop: 10 },
  logo: { width: sizes.touchTarget, height: sizes.touchTarget },
  panel: {
    gap: 12,
    marginTop: -radii.panel,
    paddingTop: 24,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  link: { textDecorationLine: 'underline' },
}));
