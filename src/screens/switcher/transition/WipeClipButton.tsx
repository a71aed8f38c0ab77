import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SourcePickerSheet } from '../../../components/overlay/SourcePickerSheet';
import { Text } from '../../../components/Text';
import { SOURCE_ICONS } from '../../../components/video/source-icons';
import { findSource } from '../../../domain/source/source-edits';
import { isWipeClip } from '../../../domain/switcher/transition-settings';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { selectWipeClip } from '../../../services/actions/select-transition';
import { SelectButton } from '../SelectButton';

export function WipeClipButton(): ReactElement {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const clip = useShow((document) => findSource(document, document.transition.wipeSourceId));
  const label = t('switcher.videoWipe.clip');
  const picker = (
    <SourcePickerSheet
      title={label}
      selectedId={clip?.id ?? null}
      isOffered={isWipeClip}
      onSelect={(clipId) => selectWipeClip(stores, clipId)}
    >
      <Text classes="text-muted">{t('switcher.videoWipe.hint')}</Text>
    </SourcePickerSheet>
  );
  return (
    <SelectButton
      label={label}
      icon={SOURCE_ICONS.media}
      value={clip?.name ?? label}
      sheet={picker}
    />
  );
}
