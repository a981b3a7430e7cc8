/** Removes the invisible bidi isolates that surround interpolated values. */
export function stripIsolates(text: string) {
  return text.replace(/[\u2066-\u2069]/g, '');
}
