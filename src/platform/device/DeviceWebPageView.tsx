import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import WebCaptureView from '../../../specs/WebCaptureViewNativeComponent';
import { isNavigationAllowed } from '../../domain/source/web-address';
import { WEB_PAGE_SIZE, type WebPageViewProps } from '../web-page-view';
import { createKeyScript, createViewportScript, MUTE_SCRIPT } from './web-page-scripts';

const MAX_FRAME_RATE = 30;
/** The library opens any address outside this list in another app, so it must match them all. */
const ALL_ORIGINS = ['*'];

export function DeviceWebPageView({
  ref,
  sourceId,
  url,
  width,
  isCapturing,
  onLoad,
  onFail,
}: WebPageViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    pressKey: (key) => webViewRef.current?.injectJavaScript(createKeyScript(key)),
  }));
  // One CSS pixel takes one physical pixel, so the page is rendered at the size that is captured.
  const viewWidth = WEB_PAGE_SIZE.width / PixelRatio.get();
  const viewHeight = WEB_PAGE_SIZE.height / PixelRatio.get();

  return (
    <WebCaptureView
      sourceId={sourceId}
      isCapturing={isCapturing}
      pictureWidth={WEB_PAGE_SIZE.width}
      pictureHeight={WEB_PAGE_SIZE.height}
      maxFrameRate={MAX_FRAME_RATE}
      style={[
        styles.captureView,
        { width: viewWidth, height: viewHeight, transform: [{ scale: width / viewWidth }] },
      ]}
    >
      <WebView
        ref={webViewRef}
        source={{ uri: url }}
        style={styles.webView}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={(request) =>
          isNavigationAllowed(request.url, request.isTopFrame === false ? 'nested' : 'top')
        }
        // Without a handler, a page's new window replaces it on iOS and opens a browser on Android.
        onOpenWindow={() => undefined}
        mediaCapturePermissionGrantType="deny"
        mediaPlaybackRequiresUserAction={false}
        allowsInlineMediaPlayback
        allowsLinkPreview={false}
        // In an iPad's default desktop mode, WebKit overrides the page's viewport.
        contentMode="mobile"
        textZoom={100}
        bounces={false}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        injectedJavaScriptBeforeContentLoaded={MUTE_SCRIPT}
        injectedJavaScript={createViewportScript(viewWidth)}
        onLoad={onLoad}
        onError={onFail}
        onHttpError={onFail}
        onContentProcessDidTerminate={onFail}
        onRenderProcessGone={onFail}
      />
    </WebCaptureView>
  );
}

const styles = StyleSheet.create({
  captureView: { position: 'absolute', transformOrigin: 'top left' },
  webView: { backgroundColor: 'transparent' },
});
