import { createColorSource, createShow } from '../../../test/factories';
import { createTestLayer, createTestLayout } from '../../../test/layout-factories';
import { openTestShow } from '../../../test/test-runtime';
import { getTally } from '../../domain/switcher/tally';

const sources = [createColorSource(), createColorSource(), createColorSource()];
const [firstId, secondId, thirdId] = sources.map(({ id }) => id);
const layout = createTestLayout([createTestLayer({ sourceId: secondId })]);

async function openSwitcher(programSourceId: string) {
  const { stores, getDocument } = await openTestShow(
    createShow(sources, { layouts: [layout], programSourceId }),
  );
  return {
    ...stores.switcher.getState(),
    stores,
    readTally: (id: string) => getTally(getDocument(), stores.switcher.getState().transition, id),
  };
}

beforeEach(() => jest.useFakeTimers());

it('S3: gives both sides Program tally with the T-bar at 0.01', async () => {
  const { moveTBar, readTally } = await openSwitcher(firstId);
  moveTBar(0.01);
  expect([readTally(firstId), readTally(secondId)]).toEqual(['program', 'program']);
});

it('S4: keeps Program tally steady for a source in a Program layout and on Preview', async () => {
  const { selectPreview, moveTBar, readTally, stores } = await openSwitcher(layout.id);
  const tallies = new Set();
  stores.document.subscribe(() => tallies.add(readTally(secondId)));
  stores.switcher.subscribe(() => tallies.add(readTally(secondId)));
  selectPreview(thirdId);
  selectPreview(secondId);
  moveTBar(0.5);
  moveTBar(1);
  expect([...tallies]).toEqual(['program']);
});

it('S4: gives no tally to a source that is only in the multiview', async () => {
  const { readTally } = await openSwitcher(layout.id);
  expect(readTally(thirdId)).toBe('idle');
});

it('gives no tally to a source that is only in the editor’s draft', async () => {
  const { readTally, stores } = await openSwitcher(layout.id);
  stores.layoutEditor.getState().openEditor({ ...layout, backgroundSourceId: thirdId });
  expect(readTally(thirdId)).toBe('idle');
});
