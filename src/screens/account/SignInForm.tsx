import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Field, VERBATIM_INPUT } from '../../components/Field';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/use-runtime';
import { useTask } from '../../hooks/use-task';
import { useTheme } from '../../theme/theme';
import { SignInCodeForm } from './SignInCodeForm';

interface SignInFormProps {
  /** Why to sign in. */
  message: string;
  autoFocus?: boolean;
  onSignedIn?(): void;
}

/** Asks for the e-mail address, and then for the code that was sent to it. */
export function SignInForm({ message, autoFocus, onSignedIn }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { account } = useRuntime().services;
  const { runTask, isRunning, errorMessage } = useTask();
  const [typedEmail, setTypedEmail] = useState('');
  const [recipient, setRecipient] = useState<string | null>(null);

  function requestCode(): void {
    if (!isRunning) {
      void runTask(async () => setRecipient(await account.requestCode(typedEmail)));
    }
  }

  if (recipient !== null) {
    return (
      <SignInCodeForm
        email={recipient}
        onChangeEmail={() => setRecipient(null)}
        onSignedIn={onSignedIn}
      />
    );
  }
  return (
    <View style={tw('gap-4')}>
      <Text classes="text-base text-muted">{message}</Text>
      <Field
        {...VERBATIM_INPUT}
        autoFocus={autoFocus}
        autoComplete="email"
        inputMode="email"
        returnKeyType="send"
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        hint={t('account.signIn.emailHint')}
        errorMessage={errorMessage}
        value={typedEmail}
        onChangeText={setTypedEmail}
        onSubmitEditing={requestCode}
      />
      <Button
        size="large"
        variant="primary"
        label={t('account.signIn.sendCode')}
        isBusy={isRunning}
        onPress={requestCode}
      />
    </View>
  );
}
