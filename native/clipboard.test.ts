import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => {
  let storedText = '';
  return {
    getStringAsync: async () => storedText,
    async setStringAsync(text) {
      storedText = text;
      return true;
    },
  };
});

it('reads the text that was written', async () => {
  await clipboard.writeText('7K2M 9QXA');

  expect(await clipboard.readText()).toBe('7K2M 9QXA');
});
