import { createShow } from '../../../../test/factories';
import { searchDocuments } from '../search-documents';

it('ignores case, accents and surrounding spaces', () => {
  const concert = createShow([], { name: 'Café concert' });
  expect(searchDocuments([createShow(), concert], ' CAFE ')).toEqual([concert]);
});

it('lists the latest change first', () => {
  const older = createShow([], { updatedAt: '2026-01-01T10:00:00.000Z' });
  const newer = createShow([], { updatedAt: '2026-01-02T10:00:00.000Z' });
  expect(searchDocuments([older, newer], '')).toEqual([newer, older]);
});
