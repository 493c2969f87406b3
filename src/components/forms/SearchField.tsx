import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import { radii, sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Flex';
import { BareInput, type BareInputProps } from './BareInput';

interface SearchFieldProps extends BareInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
}

export function SearchField({
  trailing,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.field}>
      <Icon name="search" size={20} color="primary" />
      <BareInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={80}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          variant="plain"
          iconColor="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: sizes.field,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
