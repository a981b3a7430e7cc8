export const MAX_BODY_BYTES = 1_000_000;

/** Applies to a push and to a page of a pull. */
export const MAX_BATCH_RECORD_COUNT = 500;

/** In base64 characters. A 2,000-character note needs about 17,500 if JSON escapes every character. */
export const MAX_CIPHERTEXT_LENGTH = 24_000;

/** Ten new bookmarks or notes a day for more than 25 years. */
export const MAX_NAMESPACE_RECORD_COUNT = 100_000;

/** A page of this size arrives within the app's 20 s timeout at 128 kbit/s. */
export const MAX_PAGE_CIPHERTEXT_LENGTH = 200_000;
