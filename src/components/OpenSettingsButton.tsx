import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../hooks/use-runtime';
import { useToastOnError } from '../hooks/use-task';
import { Button, type ButtonProps } from './Button';

/** Opens the system's Settings, where a denied permission can be allowed. */
export function OpenSettingsButton(props: Pick<ButtonProps, 'variant' | 'classes'>): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useRuntime().platform;
  const runTask = useToastOnError();
  return (
    <Button
      {...props}
      label={t('phones.openSettings')}
      onPress={() => runTask(permissions.openSettings)}
    />
  );
}
