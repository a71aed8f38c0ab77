import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../test/fakes/fake-platform';
import { press, renderApp, typeText } from '../../../../test/render-app';
import { startTestRuntime } from '../../../../test/test-runtime';
import { createBackupRecord } from '../../../domain/backup/backup-record';

async function renderShows(...names: string[]) {
  const runtime = await startTestRuntime();
  for (const name of names) {
    await runtime.services.library.createShow(name);
  }
  await renderApp(runtime);
}

it('asks for a name before it creates a show', async () => {
  await renderShows();
  await press('New show');
  await press('Create');
  expect(screen.getByRole('alert')).toHaveTextContent('Type a name.');
});

it('renames a show', async () => {
  await renderShows('Sunday');
  await press('More for Sunday');
  await press('Rename');
  typeText('Name', ' Easter ');
  await press('Save');
  expect(screen.getByRole('button', { name: 'Open Easter' })).toBeOnTheScreen();
});

it('duplicates a show', async () => {
  await renderShows('Sunday');
  await press('More for Sunday');
  await press('Duplicate');
  expect(screen.getByRole('button', { name: 'Open Sunday copy' })).toBeOnTheScreen();
});

it('deletes a show after confirmation', async () => {
  await renderShows('Sunday');
  await press('More for Sunday');
  await press('Delete');
  expect(screen.getByText('Delete “Sunday”?')).toBeOnTheScreen();
  await press('Delete');
  expect(screen.getByText('No shows yet')).toBeOnTheScreen();
});

it('warns, also while signed out, that deleting a show deletes its backup', async () => {
  const { platform, services } = await startTestRuntime();
  const { id } = await services.library.createShow('Sunday');
  const record = createBackupRecord('name@example.com');
  platform.fileSystem.files.set(`backups/${id}.json`, JSON.stringify(record));
  await renderApp(await startTestRuntime(platform));
  await press('More for Sunday');
  await press('Delete');
  expect(screen.getByText(/its backup and its copies/)).toBeOnTheScreen();
});

it('deletes a damaged file after confirmation', async () => {
  const platform = createFakePlatform();
  platform.fileSystem.files.set('shows/damaged.json', '{');
  await renderApp(await startTestRuntime(platform));
  await press('Delete');
  expect(screen.getByText('Delete the damaged file?')).toBeOnTheScreen();
  await press('Delete');
  expect(screen.queryByText(/file is damaged/)).toBeNull();
});

it('says when a search matches nothing', async () => {
  await renderShows('Sunday');
  typeText('Search', 'match');
  expect(screen.getByText('No show matches “match”')).toBeOnTheScreen();
});
