import { codegenNativeComponent, type HostComponent, type ViewProps } from 'react-native';

export interface NativeProps extends ViewProps {
  /** The feed that the engine's monitor thread draws into this view. */
  feed: string;
}

export default codegenNativeComponent<NativeProps>('EngineVideoView') as HostComponent<NativeProps>;
