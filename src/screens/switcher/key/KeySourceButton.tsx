import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTION_ICONS } from '../../../components/action-icons';
import { SOURCE_ICONS } from '../../../components/video/source-icons';
import { findSource } from '../../../domain/source/source-edits';
import { useShow } from '../../../hooks/use-runtime';
import { SelectButton } from '../SelectButton';
import { KeySourceSheet } from './KeySourceSheet';

export function KeySourceButton(): ReactElement {
  const { t } = useTranslation();
  const source = useShow((document) => findSource(document, document.dskSourceId));
  return (
    <SelectButton
      label={t('switcher.key.source')}
      icon={source ? SOURCE_ICONS[source.kind] : ACTION_ICONS.toggleKey}
      value={source?.name ?? t('switcher.key.none')}
      sheet={<KeySourceSheet />}
    />
  );
}
