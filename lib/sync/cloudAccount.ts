/** The reader's iCloud or Google account, which keeps one secret for the app. */
export interface CloudAccount {
  isAvailable(): Promise<boolean>;
  /** Resolves with `null` only if the account holds no secret. A failed read rejects. */
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  /** Calls `listener` when the system reports a sign-in or sign-out. Returns a function that removes it. */
  subscribe(listener: () => void): () => void;
}
