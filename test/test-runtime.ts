import type { ShowDocument } from '../src/domain/document/document-schema';
import { createAppRuntime } from '../src/services/create-app-runtime';
import { createFakePlatform } from './fakes/fake-platform';

/** Starts the app without screens, as a Pro user. Passing a used `platform` simulates a restart. */
export async function startTestRuntime(platform = createFakePlatform()) {
  const runtime = createAppRuntime(platform);
  runtime.stores.account.setState({ entitlement: 'pro' });
  await runtime.services.library.loadLibrary();
  return {
    ...runtime,
    platform,
    getDocument: () => runtime.stores.document.getState().document as ShowDocument,
  };
}

/** Starts the app with `document` saved and open. */
export async function openTestShow(document: ShowDocument) {
  const runtime = await startTestRuntime();
  await runtime.services.library.saveDocument(document);
  runtime.services.show.openShow(document);
  return runtime;
}
