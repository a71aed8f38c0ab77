import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/lib/WebViewShared';
import type { WebPageHandle } from '../../web-page-view';
import { DeviceWebPageView } from '../DeviceWebPageView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPage() {
  const onFail = jest.fn();
  render(
    <DeviceWebPageView
      ref={createRef<WebPageHandle>()}
      sourceId="page"
      url="https://slides.example/"
      width={640}
      isCapturing
      onLoad={jest.fn()}
      onFail={onFail}
    />,
  );
  return { onFail, webView: screen.root.find(({ type }) => String(type) === 'WebView') };
}

/** Runs the library's own navigation check with the view's props. */
function requestNavigation(url: string) {
  const { originWhitelist, onShouldStartLoadWithRequest } = renderPage().webView.props;
  const decide = jest.fn();
  const handler = createOnShouldStartLoadWithRequest(
    decide,
    originWhitelist,
    onShouldStartLoadWithRequest,
  );
  handler({ nativeEvent: { url } } as Parameters<typeof handler>[0]);
  return decide.mock.calls[0][0];
}

it('follows a link to another site', () => {
  expect(requestNavigation('https://other.example/')).toBe(true);
});

it('blocks another scheme without handing it to another app', () => {
  expect(requestNavigation('tel:5550100')).toBe(false);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it.each(['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as a failure',
  (eventName) => {
    const { webView, onFail } = renderPage();
    fireEvent(webView, eventName);
    expect(onFail).toHaveBeenCalled();
  },
);
