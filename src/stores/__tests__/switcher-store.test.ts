import { createColorSource, createShow } from '../../../test/factories';
import { openTestShow } from '../../../test/test-runtime';
import { BLACK_SOURCE_ID } from '../../domain/document/fields';
import { getTally } from '../../domain/switcher/tally';

const [first, second, third] = [createColorSource(), createColorSource(), createColorSource()];

async function openSwitcher() {
  const runtime = await openTestShow(createShow([first, second, third]));
  const { switcher } = runtime.stores;
  return {
    ...runtime,
    ...switcher.getState(),
    getState: switcher.getState,
    getBuses: () => [runtime.getDocument().programSourceId, runtime.getDocument().previewSourceId],
  };
}

beforeEach(() => jest.useFakeTimers());

it('swaps the buses on CUT', async () => {
  const { cut, getBuses } = await openSwitcher();
  cut();
  expect(getBuses()).toEqual([second.id, first.id]);
});

it('keeps Preview when another source is taken straight to Program', async () => {
  const { takeToProgram, getBuses } = await openSwitcher();
  takeToProgram(third.id);
  expect(getBuses()).toEqual([third.id, second.id]);
});

it('S1: changes nothing when the T-bar returns to its start', async () => {
  const { moveTBar, getDocument, getState, stores } = await openSwitcher();
  const documentBefore = getDocument();
  moveTBar(0.4);
  moveTBar(0);
  expect(getDocument()).toBe(documentBefore);
  expect(stores.document.getState().saveStatus).toBe('saved');
  expect(getTally(getDocument(), getState().transition, second.id)).toBe('preview');
});

it('reverses the T-bar after a completed move', async () => {
  const { moveTBar, getState } = await openSwitcher();
  moveTBar(1);
  expect(getState()).toMatchObject({ transition: null, tBarPosition: 0, isTBarReversed: true });
});

it('runs only the remainder when AUTO follows a part-moved T-bar', async () => {
  const { moveTBar, startAuto, getState } = await openSwitcher();
  moveTBar(0.75);
  startAuto();
  expect(getState().transition).toMatchObject({ startPosition: 0.75, durationMs: 250 });
});

it('S2: completes a running AUTO on CUT', async () => {
  const { startAuto, cut, getBuses } = await openSwitcher();
  startAuto();
  cut();
  expect(getBuses()).toEqual([second.id, first.id]);
});

it('S2: ignores the completion of an earlier transition', async () => {
  const { startAuto, cut, completeTransition, getState } = await openSwitcher();
  startAuto();
  const earlierId = getState().transition!.id;
  cut();
  startAuto();
  completeTransition(earlierId);
  expect(getState().transition).toMatchObject({ fromId: second.id, toId: first.id });
});

it('selects the next Preview during a transition without changing the incoming picture', async () => {
  const { moveTBar, selectPreview, getBuses } = await openSwitcher();
  moveTBar(0.5);
  selectPreview(third.id);
  moveTBar(1);
  expect(getBuses()).toEqual([second.id, third.id]);
});

it('ends on black when the incoming source is removed', async () => {
  const { moveTBar, services, getDocument } = await openSwitcher();
  moveTBar(0.5);
  services.sources.removeSource(second.id);
  moveTBar(1);
  expect(getDocument().programSourceId).toBe(BLACK_SOURCE_ID);
});
