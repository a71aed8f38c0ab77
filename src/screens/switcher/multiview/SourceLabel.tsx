import type { ReactElement, ReactNode } from 'react';
import { VideoLabel } from '../../../components/video/VideoLabel';
import { findSource } from '../../../domain/source/source-edits';
import { useShow } from '../../../hooks/use-runtime';

interface SourceLabelProps {
  sourceId: string;
  label: string;
  isCompact: boolean;
  /** Shown before the label. */
  children?: ReactNode;
}

/** The label of a source's picture. A title's is on the right, clear of its lower third. */
export function SourceLabel({ sourceId, ...props }: SourceLabelProps): ReactElement {
  const isTitle = useShow((document) => findSource(document, sourceId)?.kind === 'title');
  return <VideoLabel side={isTitle ? 'right' : 'left'} {...props} />;
}
