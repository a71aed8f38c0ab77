import { setTimeout as sleep } from 'node:timers/promises';
import { createColorSource } from '../factories';
import { waitUntil } from '../wait-until';
import { openSystemShow } from './support/system-show';

const STALL_MS = 400;
const RUN_MS = 200;

it('warns of an engine that cannot keep up, and keeps recording', async () => {
  const show = await openSystemShow();
  show.services.sources.addSource(createColorSource());
  await show.startOutput(show.recorderId);

  // Stopping the process takes its CPU time away, like thermal throttling.
  await waitUntil(async () => {
    show.host.process.kill('SIGSTOP');
    await sleep(STALL_MS);
    show.host.process.kill('SIGCONT');
    await sleep(RUN_MS);
    return show.stores.outputs.getState().isEngineOverloaded;
  });
  expect(show.getStatus(show.recorderId).state).toBe('live');
});
