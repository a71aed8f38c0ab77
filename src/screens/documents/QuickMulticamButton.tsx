import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, type ButtonProps } from '../../components/Button';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { createUniqueName } from '../../domain/document/fields';
import { useRuntime } from '../../hooks/use-runtime';
import { useToastOnError } from '../../hooks/use-task';
import { PairingSheet } from '../sources/phones/PairingSheet';

interface QuickMulticamButtonProps extends Pick<ButtonProps, 'size'> {
  /** Shows only the icon. */
  isCompact?: boolean;
}

/** Creates a show and opens its pairing sheet. */
export function QuickMulticamButton({ size, isCompact }: QuickMulticamButtonProps): ReactElement {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const openOverlay = useOpenOverlay('dark');
  const runTask = useToastOnError();
  const [isCreating, setIsCreating] = useState(false);

  async function startMulticam(): Promise<void> {
    const documents = Object.values(stores.library.getState().documents);
    const name = createUniqueName(t('phones.quickShowName'), documents);
    services.show.openShow(await services.library.createShow(name));
    openOverlay(<PairingSheet />);
  }

  const props = {
    variant: 'outline',
    icon: Smartphone,
    label: t('phones.quickMulticam'),
    disabled: isCreating,
    async onPress() {
      setIsCreating(true);
      await runTask(startMulticam);
      setIsCreating(false);
    },
  } as const;
  return isCompact ? <IconButton {...props} /> : <Button {...props} size={size} />;
}
