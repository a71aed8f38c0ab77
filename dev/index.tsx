import { createRoot } from 'react-dom/client';
import { AccessibilityInfo, TextInput } from 'react-native';
import { App } from '../src/App';
import { TextSystemContext } from '../src/components/text-system';
import { createAppRuntime } from '../src/services/create-app-runtime';
import { DevMenu } from './menu/DevMenu';
import './preview.css';
import { SimulatedDisplay } from './stand-ins/browser-external-display';
import { createBrowserTextSystem } from './stand-ins/browser-text-system';
import { createBrowserPlatform } from './stand-ins/create-browser-platform';

// react-native-web lacks these methods, and the browser moves the focus into a dialog by itself.
AccessibilityInfo.sendAccessibilityEvent = () => undefined;
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

void createBrowserPlatform().then((platform) => {
  const runtime = createAppRuntime(platform);
  createRoot(document.getElementById('root') as HTMLElement).render(
    <>
      <TextSystemContext value={createBrowserTextSystem()}>
        <App runtime={runtime} />
      </TextSystemContext>
      <SimulatedDisplay VideoView={platform.VideoView} />
      <DevMenu runtime={runtime} />
    </>,
  );
});
