import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/use-now';
import { useRuntime } from '../../hooks/use-runtime';
import { useTask } from '../../hooks/use-task';
import { useTheme } from '../../theme/theme';
import { clamp } from '../../utils/clamp';
import { formatDuration } from '../../utils/format-duration';

const RESEND_DELAY_MS = 30_000;

interface SignInCodeFormProps {
  email: string;
  onChangeEmail(): void;
  onSignedIn?(): void;
}

export function SignInCodeForm({
  email,
  onChangeEmail,
  onSignedIn,
}: SignInCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { account } = useRuntime().services;
  const { runTask, isRunning, errorMessage } = useTask();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingMs = clamp(sentAtMs + RESEND_DELAY_MS - useNow(1000), 0, RESEND_DELAY_MS);
  const remainingTime = formatDuration(Math.ceil(remainingMs / 1000) * 1000, 'short');

  function submitCode(submittedCode: string): void {
    if (!isRunning) {
      void runTask(async () => {
        await account.signIn(email, submittedCode);
        onSignedIn?.();
      });
    }
  }

  function resendCode(): void {
    void runTask(async () => {
      await account.requestCode(email);
      setCode('');
      setSentAtMs(Date.now());
    });
  }

  return (
    <View style={tw('gap-4')}>
      <Text classes="text-base text-muted">{t('account.signIn.codeMessage', { email })}</Text>
      <CodeInput
        autoFocus
        label={t('account.signIn.code')}
        value={code}
        errorMessage={errorMessage}
        onChange={setCode}
        onComplete={submitCode}
      />
      <View style={tw('gap-1')}>
        <Button
          size="large"
          variant="primary"
          label={t('account.signIn.submit')}
          isBusy={isRunning}
          onPress={() => submitCode(code)}
        />
        <View style={tw('-mx-4 flex-row flex-wrap items-center justify-between')}>
          <Button variant="link" label={t('account.signIn.changeEmail')} onPress={onChangeEmail} />
          {remainingMs > 0 ? (
            <Text classes="px-4 text-muted">
              {t('account.signIn.resendIn', { time: remainingTime })}
            </Text>
          ) : (
            <Button
              variant="link"
              label={t('account.signIn.resend')}
              disabled={isRunning}
              onPress={resendCode}
            />
          )}
        </View>
      </View>
    </View>
  );
}
