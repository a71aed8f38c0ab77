import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createAppRuntime } from '../src/services/create-app-runtime';
import { DevMenu } from './menu/DevMenu';
import './preview.css';
import { SimulatedDisplay } from './stand-ins/browser-external-display';
import { createBrowserPlatform } from './stand-ins/create-browser-platform';

void createBrowserPlatform().then((platform) => {
  const runtime = createAppRuntime(platform);
  createRoot(document.getElementById('root') as HTMLElement).render(
    <>
      <App runtime={runtime} />
      <SimulatedDisplay VideoView={platform.VideoView} />
      <DevMenu runtime={runtime} />
    </>,
  );
});
