import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useRewardsQuery } from '../../hooks/queries/useRewardsQuery';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useSignInGate } from '../../hooks/session/useSignInGate';
import { useToast } from '../../hooks/device/useToast';
import { t } from '../../i18n/i18n';
import { radii, sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { formatRupees } from '../../utils/money';
import { Icon } from '../content/Icon';
import { IconCircle } from '../content/IconCircle';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';

export function ReferralCard(): ReactNode {
  const user = useCurrentUser();
  const rewards = useRewardsQuery().data;
  const runSignedIn = useSignInGate();
  const { shareMessage } = useExternalLinks();
  const reward = rewards && formatRupees(rewards.referralRewardPaise);

  return (
    <Card>
      <Row gap={12}>
        <Column grow gap={2}>
          <Text role="heading" variant="subheading">
            {reward
              ? t('rewards.referralTitle', { amount: reward })
              : t('rewards.referralGuestTitle')}
          </Text>
          <Text color="textSecondary">{t('rewards.referralCondition')}</Text>
        </Column>
        <IconCircle icon="gift" tone="warning" size={40} />
      </Row>
      {user ? (
        <Row wrap>
          <CopyableCode code={user.referralCode} />
          <Button
            compact
            grow
            label={t('rewards.share')}
            accessibilityLabel={t('rewards.shareCode')}
            icon="share-outline"
            variant="tonal"
            onPress={() =>
              shareMessage(
                t('rewards.referralMessage', {
                  code: user.referralCode,
                  reward: reward ?? t('rewards.unknownReward'),
                }),
              )
            }
          />
        </Row>
      ) : (
        <Button
          compact
          label={t('rewards.getCode')}
          variant="tonal"
          onPress={runSignedIn}
        />
      )}
    </Card>
  );
}

function CopyableCode({ code }: { code: string }): ReactNode {
  const styles = useStyles();
  const { showSuccess, showFailure } = useToast();

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(code).catch(() => false);
    if (isCopied) showSuccess(t('rewards.codeCopied'));
    else showFailure({ message: t('rewards.copyFailed') });
  }

  return (
    <Touchable
      aria-label={t('rewards.copyCode', { code })}
      onPress={copyCode}
      style={styles.frame}
    >
      <Text
        variant="subheading"
        maxFontSizeMultiplier={1.6}
        style={styles.code}
      >
        {code}
      </Text>
      <Icon name="copy-outline" size={16} color="primary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexGrow: 4,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 4,
    borderRadius: radii.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  code: { letterSpacing: 1.5 },
}));
