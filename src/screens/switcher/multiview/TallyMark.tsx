import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VideoLabel } from '../../../components/video/VideoLabel';
import type { Tally } from '../../../domain/switcher/tally';

/** The tally's cue for operators who cannot tell red from green. */
export function TallyMark({ tally }: { tally: Tally }): ReactElement | null {
  const { t } = useTranslation();
  return tally === 'idle' ? null : (
    <VideoLabel isCompact edge="top" tone={tally} label={t(`switcher.tallyMark.${tally}`)} />
  );
}
