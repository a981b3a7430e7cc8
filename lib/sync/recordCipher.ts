import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, bytesToUtf8, concatBytes, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';

import type { components } from '@/lib/api/schema.generated';
import type { PlatformServices } from '@/lib/platform/platformServices';

import { deriveKey } from './syncKey';
import { getRecordKey, parseRecord, serializeRecord, type SyncRecord } from './syncRecord';

/** The first byte of a ciphertext. The nonce, the encrypted JSON and the authentication tag follow it. */
const FORMAT_VERSION = 1;
const RECORD_ID_BYTES = 16;

/** The catalog is public, so the exact length of a record could identify its book. */
const PADDING_BLOCK_BYTES = 256;
/** A space, which JSON parsers skip. */
const PADDING_BYTE = 0x20;

export type EncryptedRecord = components['schemas']['EncryptedRecord'];

interface RecordCipher {
  encryptRecord(record: SyncRecord): EncryptedRecord;
  /** Throws if the record was altered, has another format version or is invalid. */
  decryptRecord(record: EncryptedRecord): SyncRecord;
}

function padPlaintext(plaintext: Uint8Array): Uint8Array {
  const paddedLength = Math.ceil(plaintext.length / PADDING_BLOCK_BYTES) * PADDING_BLOCK_BYTES;
  const paddedPlaintext = new Uint8Array(paddedLength).fill(PADDING_BYTE);
  paddedPlaintext.set(plaintext);
  return paddedPlaintext;
}

export function createRecordCipher(
  syncKey: Uint8Array,
  getRandomBytes: PlatformServices['getRandomBytes'],
): RecordCipher {
  const encryptionKey = deriveKey(syncKey, 'encryption');
  const recordIdKey = deriveKey(syncKey, 'record-id');
  const createAead = managedNonce(xchacha20poly1305, () => getRandomBytes(xchacha20poly1305.nonceLength));

  /** The associated data keeps the server from moving a ciphertext to another id or time. */
  function createBoundAead(id: string, updatedAt: number) {
    return createAead(encryptionKey, utf8ToBytes(`${FORMAT_VERSION}/${id}/${updatedAt}`));
  }

  return {
    encryptRecord(record) {
      const { updatedAt } = record;
      const id = bytesToHex(hmac(sha256, recordIdKey, utf8ToBytes(getRecordKey(record))).subarray(0, RECORD_ID_BYTES));
      const payload = createBoundAead(id, updatedAt).encrypt(padPlaintext(utf8ToBytes(serializeRecord(record))));
      return { id, updatedAt, ciphertext: base64.encode(concatBytes(Uint8Array.of(FORMAT_VERSION), payload)) };
    },
    decryptRecord({ id, updatedAt, ciphertext }) {
      const bytes = base64.decode(ciphertext);
      if (bytes[0] !== FORMAT_VERSION)
        throw new Error(`Expected format version ${FORMAT_VERSION}, received ${bytes[0]}`);
      return parseRecord(bytesToUtf8(createBoundAead(id, updatedAt).decrypt(bytes.subarray(1))));
    },
  };
}
