import type { ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import type {
  SearchPart,
  SearchSuggestion,
} from '../../services/api/generatedApi';
import { describePart } from './describePart';

interface NoMatchesProps {
  phrase: string;
  suggestions: SearchSuggestion[];
  isOffline: boolean;
  onRemove: (parts: SearchPart[]) => void;
  onClear: () => void;
}

function quoteParts(parts: SearchPart[], phrase: string): string {
  return parts.map((part) => `“${describePart(part, phrase)}”`).join(', ');
}

function describeSuggestion(
  { parts, packageCount }: SearchSuggestion,
  phrase: string,
): string {
  const labels = quoteParts(parts, phrase);
  return packageCount === 1
    ? `Without ${labels} there is 1 package.`
    : `Without ${labels} there are ${packageCount} packages.`;
}

/** Says which part of the search to drop, and drops it on a press. */
export function NoMatches({
  phrase,
  suggestions,
  isOffline,
  onRemove,
  onClear,
}: NoMatchesProps): ReactNode {
  const message = suggestions
    .map((suggestion) => describeSuggestion(suggestion, phrase))
    .join('\n');
  return (
    <EmptyState
      icon="search"
      title="No packages match"
      message={
        message || 'Try other dates, a wider price range or fewer words.'
      }
    >
      {suggestions.map(({ parts }, index) => (
        <Button
          key={index}
          label={`Remove ${quoteParts(parts, phrase)}`}
          variant={index === 0 ? 'primary' : 'tonal'}
          onPress={() => onRemove(parts)}
        />
      ))}
      <Button
        label="Clear filters"
        variant={suggestions.length > 0 ? 'tonal' : 'primary'}
        onPress={onClear}
      />
      {isOffline && (
        <Text color="textSecondary" align="center">
          Without a connection, we search only the names and places of saved
          trips.
        </Text>
      )}
    </EmptyState>
  );
}
