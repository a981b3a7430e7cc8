import { parseWebLink } from './webLink';

it.each([
  'https://example.org',
  'http://example.org:8080/feasts?year=1743#nayrouz',
  'https://church.example@other.example/',
  'https://other.example\\@church.example/',
  'https://other.example?@church.example',
])('names the host that a browser contacts for %s', (url) => {
  expect(parseWebLink(url)).toEqual({ url, host: new URL(url).host });
});

it('trims the link and lowercases its scheme', () => {
  expect(parseWebLink(' HTTPS://example.org/Feasts\n').url).toBe('https://example.org/Feasts');
});

it.each([
  'mailto:office@example.org',
  'tel:123',
  'file:///book.pdf',
  'javascript:void(0)',
  'pijom://settings',
  'https://',
  '',
])('rejects "%s"', (url) => {
  expect(parseWebLink(url)).toBeNull();
});
