import type { ReactNode } from 'react';
import { radii, sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Flex';

export interface FieldProps {
  label: string;
  /** For a field whose placeholder states the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  isActive?: boolean;
  children: ReactNode;
}

/** The label, border and message that every kind of field shares. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  isActive,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={6}>
      {!hideLabel && (
        <Text aria-hidden color="textSecondary">
          {label}
        </Text>
      )}
      <Row
        gap={0}
        style={[
          styles.frame,
          isActive && styles.active,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </Row>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: sizes.field,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
