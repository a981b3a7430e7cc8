import { describe, expect, it } from 'vitest';
import { parseDateCandidates } from './dates';

describe('parseDateCandidates', () => {
  it.each([
    ['2024-03-04', '2024-03-04'],
    ['2024/3/4', '2024-03-04'],
    ['25.03.2024', '2024-03-25'],
    ['3/25/2024', '2024-03-25'],
    ['4/4/2024', '2024-04-04'],
    ['4 March 2024', '2024-03-04'],
    ['Mar 4, 2024', '2024-03-04'],
    ['04-Mar-2024', '2024-03-04'],
    ['٢٠٢٤/٠٣/٠٤', '2024-03-04'],
    ['3/25/2024 1:30 PM', '2024-03-25T13:30Z'],
    ['2024-03-04 10:30:00', '2024-03-04T10:30Z'],
    ['2024-03-04T10:30:00+02:00', '2024-03-04T08:30Z'],
  ])('reads %s as %s', (text, expectedDate) => {
    expect(parseDateCandidates(text)).toEqual([new Date(expectedDate)]);
  });

  it('returns both readings when the day and the month can be exchanged', () => {
    expect(parseDateCandidates('03/04/2024')).toEqual([new Date('2024-04-03'), new Date('2024-03-04')]);
  });

  it.each(['2024-02-30', '25/03/24', '2024', '45355', 'March'])('rejects %s', (text) => {
    expect(parseDateCandidates(text)).toEqual([]);
  });
});
