import { fireEvent, screen } from '@testing-library/react-native';
import { createMixedShow } from '../../../../../test/audio-factories';
import { press, renderApp } from '../../../../../test/render-app';
import { openTestShow } from '../../../../../test/test-runtime';

it('gives a tapped channel’s fader to the control wheel', async () => {
  const runtime = await openTestShow(createMixedShow({}, {}));
  await renderApp(runtime);
  await press('Audio', 'tab');
  await press('Channel 2, Mic');

  fireEvent(screen.getByRole('slider', { name: 'Channel 2 level' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(runtime.getDocument().audio.channels[1].faderDb).toBe(-0.5);
});
