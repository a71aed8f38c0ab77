import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tally } from '../../domain/switcher/tally';
import { VideoLabel } from './VideoLabel';

/** The tally's cue for operators who cannot tell red from green. */
export function TallyMark({ tally }: { tally: Tally }): ReactElement | null {
  const { t } = useTranslation();
  return tally === 'idle' ? null : (
    <VideoLabel isCompact edge="top" tone={tally} label={t(`switcher.tallyMark.${tally}`)} />
  );
}
