import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SourcePickerSheet } from '../../../components/overlay/SourcePickerSheet';
import { Text } from '../../../components/Text';
import { BLACK_SOURCE_ID } from '../../../domain/document/fields';
import { useRuntime, useShow } from '../../../hooks/use-runtime';

export function KeySourceSheet(): ReactElement {
  const { t } = useTranslation();
  const { editDocument } = useRuntime().stores.document.getState();
  const keySourceId = useShow(({ dskSourceId }) => dskSourceId);

  function selectKeySource(sourceId: string): void {
    editDocument((draft) => {
      draft.dskSourceId = sourceId === BLACK_SOURCE_ID ? null : sourceId;
      draft.dskOn &&= draft.dskSourceId !== null;
    });
  }

  return (
    <SourcePickerSheet
      title={t('switcher.key.source')}
      selectedId={keySourceId ?? BLACK_SOURCE_ID}
      blackLabel={t('switcher.key.none')}
      onSelect={selectKeySource}
    >
      <Text classes="text-muted">{t('switcher.key.hint')}</Text>
    </SourcePickerSheet>
  );
}
