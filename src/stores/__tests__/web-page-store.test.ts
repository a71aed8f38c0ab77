import { createShow } from '../../../test/factories';
import { createDocumentStore } from '../document-store';
import { createWebPageStore } from '../web-page-store';

function createLockedStore() {
  const documentStore = createDocumentStore();
  documentStore.setState({ document: createShow([], { locked: true }) });
  return createWebPageStore(documentStore);
}

it('refuses a key press while the show is locked', () => {
  const store = createLockedStore();
  store.getState().pressKey('page', 'ArrowRight');
  expect(store.getState().keyPress).toBeNull();
});

it('refuses a reload while the show is locked', () => {
  const store = createLockedStore();
  store.getState().reloadPage('page');
  expect(store.getState().reloadCounts).toEqual({});
});
