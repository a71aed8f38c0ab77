import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import { useAppStore, useRuntime, useShow } from '../../hooks/use-runtime';

/** Names the next step while a device cannot be captured, or no channel has an input. */
export function MixerNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { mixer } = useRuntime().services;
  const problem = useAppStore('audio', ({ captureProblem }) => captureProblem);
  const isEmpty = useShow(({ audio }) => audio.channels.every(({ inputRef }) => !inputRef));
  if (!problem) {
    return isEmpty ? <Notice tone="accent" message={t('mixer.empty')} /> : null;
  }
  const action =
    problem === 'denied' ? (
      <OpenSettingsButton variant="link" classes="px-1" />
    ) : (
      <Button
        variant="link"
        label={t('common.retry')}
        onPress={mixer.retryCapture}
        classes="px-1"
      />
    );
  return <Notice tone="warning" message={t(`mixer.captureProblems.${problem}`)} action={action} />;
}
