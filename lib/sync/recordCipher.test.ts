import { randomBytes } from 'node:crypto';

import { createNoteRecord } from '@/test/factories/syncRecord';

import { createRecordCipher } from './recordCipher';

const cipher = createRecordCipher(new Uint8Array(32).fill(1), randomBytes);
const otherCipher = createRecordCipher(new Uint8Array(32).fill(2), randomBytes);
const encryptedRecord = cipher.encryptRecord(createNoteRecord());

function alterByte(index) {
  const bytes = Buffer.from(encryptedRecord.ciphertext, 'base64');
  bytes[index]++;
  return bytes.toString('base64');
}

it('restores a record in any script', () => {
  const record = createNoteRecord({ text: 'مَحَبَّة ⲁ̀ⲅⲁⲡⲏ "Grüße"\n🙏' });

  expect(cipher.decryptRecord(cipher.encryptRecord(record))).toEqual(record);
});

it('gives every version of a record the same id', () => {
  expect(cipher.encryptRecord(createNoteRecord({ text: 'Edited', updatedAt: 3000 })).id).toBe(encryptedRecord.id);
});

it('gives a record another id under another key', () => {
  expect(otherCipher.encryptRecord(createNoteRecord()).id).not.toBe(encryptedRecord.id);
});

it('uses a new nonce for each encryption', () => {
  expect(cipher.encryptRecord(createNoteRecord()).ciphertext).not.toBe(encryptedRecord.ciphertext);
});

it("hides the length of the book's id", () => {
  const { ciphertext } = cipher.encryptRecord(createNoteRecord({ bookId: 'agpeya' }));

  expect(ciphertext).toHaveLength(encryptedRecord.ciphertext.length);
});

it.each([
  ['id', { id: '0'.repeat(32) }],
  ['updatedAt', { updatedAt: 2001 }],
  ['ciphertext', { ciphertext: alterByte(40) }],
])('refuses a record with an altered %s', (_field, changes) => {
  expect(() => cipher.decryptRecord({ ...encryptedRecord, ...changes })).toThrow('invalid tag');
});

it('refuses a record of another key', () => {
  expect(() => otherCipher.decryptRecord(encryptedRecord)).toThrow('invalid tag');
});

it('refuses another format version', () => {
  expect(() => cipher.decryptRecord({ ...encryptedRecord, ciphertext: alterByte(0) })).toThrow('received 2');
});

it.each([
  ['page', 0],
  ['text', 'a'.repeat(2001)],
  ['deleted', true],
])('refuses a record with an invalid %s', (field, value) => {
  const invalidRecord = cipher.encryptRecord(createNoteRecord({ [field]: value }));

  expect(() => cipher.decryptRecord(invalidRecord)).toThrow(field);
});
