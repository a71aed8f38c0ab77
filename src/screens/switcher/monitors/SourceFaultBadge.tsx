import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { useSourceCondition } from '../../../components/video/use-source-condition';
import { VideoLabel } from '../../../components/video/VideoLabel';
import type { Bus } from '../../../domain/switcher/selection';
import { useShow } from '../../../hooks/use-runtime';

/** Says on a monitor why its source has no picture, because the source may have no tile. */
export function SourceFaultBadge({ bus }: { bus: Bus }): ReactElement | null {
  const { label, faultIcon } = useSourceCondition(
    useShow((document) => document[`${bus}SourceId`]),
  );
  return faultIcon ? (
    <VideoLabel label={label} side="right">
      <Icon icon={faultIcon} color="warning" size={14} />
    </VideoLabel>
  ) : null;
}
