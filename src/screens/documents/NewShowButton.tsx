import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { NameSheet } from '../../components/overlay/NameSheet';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { useRuntime } from '../../hooks/use-runtime';

export function NewShowButton({ size }: Pick<ButtonProps, 'size'>): ReactElement {
  const { t } = useTranslation();
  const { library, show } = useRuntime().services;
  const openOverlay = useOpenOverlay();

  const nameSheet = (
    <NameSheet
      title={t('documents.newShow')}
      submitLabel={t('documents.create')}
      placeholder={t('documents.namePlaceholder')}
      onSubmit={async (name) => show.openShow(await library.createShow(name))}
    />
  );
  return (
    <Button
      variant="primary"
      size={size}
      icon={Plus}
      label={t('documents.newShow')}
      onPress={() => openOverlay(nameSheet)}
    />
  );
}
