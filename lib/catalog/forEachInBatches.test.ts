import { forEachInBatches } from './forEachInBatches';

afterEach(() => jest.restoreAllMocks());

it('lets a pending timer run once a batch has used its time', async () => {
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
