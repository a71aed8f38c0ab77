import { createMixedShow } from '../../../../../test/audio-factories';
import { adjust, press, renderApp } from '../../../../../test/render-app';
import { openTestShow } from '../../../../../test/test-runtime';

it('gives a tapped channel’s fader to the control wheel', async () => {
  const runtime = await openTestShow(createMixedShow({}, {}));
  await renderApp(runtime);
  await press('Audio', 'tab');
  await press('Channel 2, Mic');

  adjust('Channel 2 level', 'decrement');

  expect(runtime.getDocument().audio.channels[1].faderDb).toBe(-0.5);
});
