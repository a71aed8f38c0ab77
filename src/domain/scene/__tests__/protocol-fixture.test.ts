import fixtureCommands from '../../../../engine/tests/fixtures/half-mix-commands.json';
import { createColorSource, createShow } from '../../../../test/factories';
import { buildVideoFormat } from '../../document/video-settings';
import { buildSourceDescriptors } from '../../source/build-source-descriptors';
import { createManualTransition } from '../../switcher/transitions';
import { buildScene } from '../build-scene';

it('builds the commands whose picture the engine’s FixtureTest checks', () => {
  const document = createShow([
    createColorSource({ id: 'red', colorA: '#FF0000' }),
    createColorSource({ id: 'blue', colorA: '#0000FF' }),
  ]);
  const transition = { ...createManualTransition(document, 0.5), id: 'transition' };

  expect([
    { type: 'setFormat', format: buildVideoFormat(document) },
    { type: 'setSources', sources: buildSourceDescriptors(document.sources, (path) => path) },
    {
      type: 'setScene',
      scene: buildScene({ document, transition, isFadedToBlack: false, entitlement: 'pro' }),
    },
  ]).toEqual(fixtureCommands);
});
