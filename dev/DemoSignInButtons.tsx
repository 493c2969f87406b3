import { useState, type ReactNode } from 'react';
import { Button } from '../src/components/controls/Button';
import { IconButton } from '../src/components/controls/IconButton';
import { TextField } from '../src/components/forms/TextField';
import { Column, Row } from '../src/components/layout/Flex';
import type { SignInButtonsProps } from '../src/services/services';

/** Signs in with the dev server's `fake:<email>` tokens. */
export function DemoSignInButtons({
  disabled,
  onCredential,
}: SignInButtonsProps): ReactNode {
  const [email, setEmail] = useState('');
  const signInAs = (address: string): void =>
    onCredential({ idToken: `fake:${address.trim()}` });

  return (
    <Column gap={12}>
      <Row gap={12} wrap>
        <Button
          label="Demo traveller"
          grow
          disabled={disabled}
          onPress={() => signInAs('aarav.sharma@example.com')}
        />
        <Button
          label="Demo staff"
          variant="tonal"
          grow
          disabled={disabled}
          onPress={() => signInAs('staff@example.com')}
        />
      </Row>
      <TextField
        label="Any email, as a new user"
        hideLabel
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => signInAs(email)}
        trailing={
          <IconButton
            icon="arrow-forward"
            label="Sign in with this email"
            variant="plain"
            disabled={disabled || !email}
            onPress={() => signInAs(email)}
          />
        }
      />
    </Column>
  );
}
