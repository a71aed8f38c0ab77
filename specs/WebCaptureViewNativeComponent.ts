import {
  codegenNativeComponent,
  type CodegenTypes,
  type HostComponent,
  type ViewProps,
} from 'react-native';

/**
 * A container that finds the WKWebView or android.webkit.WebView among its descendants and passes
 * its pictures to the engine's `PushedInputs::pushPicture`, with premultiplied alpha.
 *
 * It captures the web view's own bounds, whatever transforms or covers it: `takeSnapshot` on iOS,
 * `draw` into a hardware canvas on Android. At most one capture is in flight. A picture that
 * `pushPicture` refuses is pushed again at the next interval, even if the page has not changed.
 */
export interface NativeProps extends ViewProps {
  /** The id of the engine's `pushed` source. */
  sourceId: string;
  /** While false, nothing is pushed, and a capture in flight is discarded. */
  isCapturing: boolean;
  /** The size of the pushed pictures in pixels. */
  pictureWidth: CodegenTypes.Int32;
  pictureHeight: CodegenTypes.Int32;
  /** An upper bound; a slow capture lowers the rate. */
  maxFrameRate: CodegenTypes.Int32;
}

export default codegenNativeComponent<NativeProps>('WebCaptureView') as HostComponent<NativeProps>;
