import { screen, waitFor } from '@testing-library/react-native';

import { startFaultServer, type BookInput, type FaultServer } from '@/dev/fault-server';

/** Newest first. Each author ends in "Press", by which `getTitles` finds the books among the buttons. */
const BOOKS: BookInput[] = [
  {
    id: 'incarnation',
    title: 'On the Incarnation',
    author: 'Nitria Press',
    category: 'Patristics',
    pageCount: 240,
    fileSize: 84_000,
    addedAt: '2027-01-04',
  },
  { id: 'coeur', title: 'La prière du cœur', author: 'Nitria Press', language: 'fr', addedAt: '2027-01-03' },
  {
    id: 'antony',
    title: 'The Life of Antony',
    author: 'Pharos Press',
    category: 'Kirchenväter',
    addedAt: '2027-01-02',
  },
  {
    id: 'icons',
    title: 'Coptic Icons',
    author: 'Scetis Press',
    category: 'Art',
    pageTexts: [''],
    addedAt: '2027-01-01',
  },
];

export const ALL_TITLES = BOOKS.map(({ title }) => title);

export function startCatalogServer(): Promise<FaultServer> {
  return startFaultServer({ books: BOOKS });
}

function getTitles(container) {
  return container.queryAllByLabelText(/, \w+ Press$/).map(({ props }) => props.accessibilityLabel.split(', ')[0]);
}

export function expectTitles(expectedTitles: string[], container = screen) {
  return waitFor(() => expect(getTitles(container)).toEqual(expectedTitles));
}
