import { forEachInBatches } from './forEachInBatches';

afterEach(() => jest.restoreAllMocks());

it('yields to a pending timer once a batch exceeds its duration', async () => {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  const events: string[] = [];
  setTimeout(() => events.push('timer'), 0);

  await forEachInBatches(['first', 'second', 'third'], (item) => {
    events.push(item);
    now += 6;
  });

  expect(events).toEqual(['first', 'second', 'timer', 'third']);
});
