import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';

import { shareAsync } from 'expo-sharing';

import { CONTAINER_DIRECTORY, File, Paths } from '@/test/fakes/expoFileSystem';

import { createSharing } from './sharing';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/expoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharing = createSharing();
const storedPdf = new File(CONTAINER_DIRECTORY, 'stored.pdf');

function getSharedFile() {
  const [fileUri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(fileUri);
  return { name: file.name, content: readFileSync(file.path, 'utf8'), mimeType };
}

beforeAll(() => storedPdf.write('%PDF-'));
afterAll(() => rmSync(CONTAINER_DIRECTORY, { recursive: true }));

it('shares a copy of the PDF under its title', async () => {
  await sharing.sharePdf('بستان الرهبان', storedPdf.uri);

  expect(getSharedFile()).toEqual({ name: 'بستان الرهبان.pdf', content: '%PDF-', mimeType: 'application/pdf' });
  expect(storedPdf.exists).toBe(true);
});

it('shares text as a file', async () => {
  await sharing.shareText('My notes', 'Ⲁⲙⲏⲛ');

  expect(getSharedFile()).toEqual({ name: 'My notes.txt', content: 'Ⲁⲙⲏⲛ', mimeType: 'text/plain' });
});

it('keeps only the latest copy', async () => {
  await sharing.sharePdf('First', storedPdf.uri);

  await sharing.sharePdf('Second', storedPdf.uri);

  expect(readdirSync(`${Paths.cache}/shared`)).toEqual(['Second.pdf']);
});

it('deletes the last copy at the next launch', async () => {
  await sharing.sharePdf('First', storedPdf.uri);

  createSharing();

  expect(existsSync(`${Paths.cache}/shared`)).toBe(false);
});
