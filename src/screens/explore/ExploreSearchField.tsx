import { useState, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/forms/SearchField';
import { SEARCH_DEBOUNCE_MS } from '../../hooks/queries/useSearchText';
import { t } from '../../i18n/i18n';

interface ExploreSearchFieldProps {
  ref: Ref<TextInput>;
  appliedText: string;
  hasFilters: boolean;
  onSearch: (text: string) => void;
  onOpenFilters: () => void;
}

/** Holds the text until typing pauses, so a keystroke does not render the list. */
export function ExploreSearchField({
  ref,
  appliedText,
  hasFilters,
  onSearch,
  onOpenFilters,
}: ExploreSearchFieldProps): ReactNode {
  const [pendingText, setPendingText] = useState<string>();
  const applyText = useDebouncedCallback((text: string) => {
    onSearch(text);
    setPendingText(undefined);
  }, SEARCH_DEBOUNCE_MS);

  return (
    <SearchField
      ref={ref}
      placeholder={t('explore.searchPlaceholder')}
      value={pendingText ?? appliedText}
      onChangeText={(text) => {
        setPendingText(text);
        applyText(text);
      }}
      trailing={
        <IconButton
          icon="options-outline"
          label={t('explore.filters')}
          variant={hasFilters ? 'tonal' : 'plain'}
          onPress={onOpenFilters}
        />
      }
    />
  );
}
