import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import EngineVideoView from '../../../specs/EngineVideoViewNativeComponent';
import type { VideoViewProps } from '../video-view';

export function DeviceVideoView({ feed }: VideoViewProps): ReactElement {
  return <EngineVideoView feed={feed} pointerEvents="none" style={StyleSheet.absoluteFill} />;
}
