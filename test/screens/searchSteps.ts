import { fireEvent, screen } from '@testing-library/react-native';

import { startFaultServer } from '@/dev/fault-server';

export function startSearchServer() {
  return startFaultServer({
    books: [
      { id: 'sayings', title: 'Sayings', pageTexts: ['Preface', 'He learned Humility in the desert.'] },
      { id: 'psalms', title: 'Psalms', pageTexts: Array(25).fill('His mercy endures') },
      { id: 'euchologion', title: 'Euchologion', pageTexts: ['Ⲫ̀ⲛⲟⲩϯ ⲛⲁⲓ ⲛⲁⲛ'], textFileSize: 10_000_000 },
    ],
  });
}

export async function typeQuery(query: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}
