import SquareStop from 'lucide-react-native/icons/square-stop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Output } from '../../domain/output/output-schema';
import { useRuntime } from '../../hooks/use-runtime';
import { Button, IconButton, type ButtonProps } from '../Button';
import { Confirmation } from '../overlay/Confirmation';
import { useOpenOverlay } from '../overlay/overlay-context';
import { useOutputCondition } from './use-output-condition';

type AppearanceProps = Pick<ButtonProps, 'size' | 'classes'>;

interface StartStopButtonProps extends AppearanceProps {
  output: Output;
}

export function StartStopButton({ output, ...props }: StartStopButtonProps): ReactElement {
  const { t } = useTranslation();
  const { outputs } = useRuntime().services;
  const openOverlay = useOpenOverlay();
  const { isActive, unavailableReason } = useOutputCondition(output);
  const { id, name } = output;

  if (!isActive) {
    return (
      <Button
        {...props}
        variant={unavailableReason ? 'secondary' : 'primary'}
        label={t('outputs.start')}
        aria-label={t('outputs.startNamed', { name })}
        accessibilityHint={unavailableReason}
        disabled={unavailableReason !== undefined}
        onPress={() => outputs.startOutput(id)}
      />
    );
  }
  const confirmation = (
    <Confirmation
      title={t('outputs.stopTitle', { name })}
      message={t('outputs.stopMessage')}
      confirmLabel={t('outputs.stop')}
      onConfirm={() => outputs.stopOutput(id)}
    />
  );
  return (
    <Button
      {...props}
      label={t('outputs.stop')}
      aria-label={t('outputs.stopNamed', { name })}
      onPress={() => openOverlay(confirmation)}
    />
  );
}

export function GoLiveButton(props: AppearanceProps): ReactElement {
  const { t } = useTranslation();
  const { outputs } = useRuntime().services;
  return (
    <Button
      {...props}
      variant="primary"
      label={t('outputs.goLive')}
      onPress={() => outputs.startEnabledOutputs()}
    />
  );
}

interface StopAllButtonProps extends AppearanceProps {
  isIconOnly?: boolean;
}

export function StopAllButton({ isIconOnly = false, ...props }: StopAllButtonProps): ReactElement {
  const { t } = useTranslation();
  const { outputs } = useRuntime().services;
  const openOverlay = useOpenOverlay();
  const StopButton = isIconOnly ? IconButton : Button;
  const confirmation = (
    <Confirmation
      title={t('outputs.stopAllTitle')}
      message={t('outputs.stopAllMessage')}
      confirmLabel={t('outputs.stopAll')}
      onConfirm={outputs.stopAllOutputs}
    />
  );
  return (
    <StopButton
      {...props}
      variant="secondary"
      icon={SquareStop}
      label={t('outputs.stopAll')}
      onPress={() => openOverlay(confirmation)}
    />
  );
}
