import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { useSourceCondition } from '../../../components/video/use-source-condition';
import { VideoLabel } from '../../../components/video/VideoLabel';
import type { Bus } from '../../../domain/switcher/selection';
import { useShow } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';

/** Says on a monitor why its source has no picture, because the source may have no tile. */
export function SourceFaultBadge({ bus }: { bus: Bus }): ReactElement | null {
  const { label, faultIcon } = useSourceCondition(
    useShow((document) => document[`${bus}SourceId`]),
  );
  // The source's name is at the top on a phone, and at the bottom on a tablet.
  const { isPhone } = useScreenClass();
  return faultIcon ? (
    <VideoLabel label={label} side="right" edge={isPhone ? 'bottom' : 'top'} isCompact={isPhone}>
      <Icon icon={faultIcon} color="warning" size={14} />
    </VideoLabel>
  ) : null;
}
