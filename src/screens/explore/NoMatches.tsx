import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../../components/content/IconCircle';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { t } from '../../i18n/i18n';
import type {
  SearchPart,
  SearchSuggestion,
} from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { describePart } from './describePart';

interface NoMatchesProps {
  phrase: string;
  suggestions: SearchSuggestion[];
  isOffline: boolean;
  onRemove: (parts: SearchPart[]) => void;
  onClear: () => void;
  onAsk: () => void;
}

function quoteParts(parts: SearchPart[], phrase: string): string {
  return parts.map((part) => `“${describePart(part, phrase)}”`).join(', ');
}

function describeSuggestion(
  { parts, packageCount }: SearchSuggestion,
  phrase: string,
): string {
  const labels = quoteParts(parts, phrase);
  return t('explore.suggestion', { labels, count: packageCount });
}

/** Says which part of the search to drop, and drops it on a press. */
export function NoMatches({
  phrase,
  suggestions,
  isOffline,
  onRemove,
  onClear,
  onAsk,
}: NoMatchesProps): ReactNode {
  const clearAction = { label: t('explore.clearFilters'), onPress: onClear };
  if (suggestions.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('explore.noMatchesTitle')}
        message={t('explore.noMatchesMessage')}
        action={clearAction}
      >
        <Button
          label={t('enquiry.planForMe')}
          variant="tonal"
          onPress={onAsk}
        />
      </EmptyState>
    );
  }

  // Without an image, so that the advice stays above the open keyboard.
  return (
    <Card style={styles.card}>
      <Column gap={12}>
        <Row gap={12}>
          <IconCircle icon="search" tone="success" size={40} />
          <Column grow>
            <Text role="heading" aria-live="polite" variant="subheading">
              {t('explore.noMatchesTitle')}
            </Text>
          </Column>
        </Row>
        {suggestions.map((suggestion, index) => (
          <Column key={index} gap={8}>
            <Text color="textSecondary">
              {describeSuggestion(suggestion, phrase)}
            </Text>
            <Button
              compact
              label={t('explore.removeParts', {
                labels: quoteParts(suggestion.parts, phrase),
              })}
              variant={index === 0 ? 'primary' : 'tonal'}
              onPress={() => onRemove(suggestion.parts)}
            />
          </Column>
        ))}
        {isOffline && (
          <Text color="textSecondary">{t('explore.offlineNote')}</Text>
        )}
      </Column>
      <Button
        compact
        label={t('enquiry.planForMe')}
        variant="tonal"
        onPress={onAsk}
      />
      <TextButton {...clearAction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, marginTop: 16, marginHorizontal: spacing.screen },
});
