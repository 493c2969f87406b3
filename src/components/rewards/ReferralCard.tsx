import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useRewardsQuery } from '../../hooks/queries/useRewardsQuery';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useSignInGate } from '../../hooks/session/useSignInGate';
import { useToast } from '../../hooks/device/useToast';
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
              ? `Give ${reward}, get ${reward}`
              : 'Refer a friend, both earn'}
          </Text>
          <Text color="textSecondary">
            When a friend pays their first advance.
          </Text>
        </Column>
        <IconCircle icon="gift" tone="warning" size={40} />
      </Row>
      {user ? (
        <Row wrap>
          <CopyableCode code={user.referralCode} />
          <Button
            compact
            grow
            label="Share"
            accessibilityLabel="Share your referral code"
            icon="share-outline"
            variant="tonal"
            onPress={() =>
              shareMessage(
                `Come to Kashmir with Pamposh. Enter my code ${user.referralCode} when you first sign in to the app, and we both get ${reward ?? 'a reward'} once you pay your first advance.`,
              )
            }
          />
        </Row>
      ) : (
        <Button
          compact
          label="Get your code"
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
    if (isCopied) showSuccess('Code copied');
    else showFailure({ message: "We couldn't copy the code." });
  }

  return (
    <Touchable
      aria-label={`Copy your referral code, ${code}`}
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
