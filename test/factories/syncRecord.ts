import type { SyncRecord } from '@/lib/sync/syncRecord';

export function createNoteRecord(overrides = {}): SyncRecord {
  return {
    type: 'notes',
    id: '3f2c8a94-6d1e-4b7a-9c05-e8d4f1a2b367',
    bookId: 'on-the-incarnation',
    page: 37,
    text: "Use for Sunday's lesson",
    createdAt: 1000,
    updatedAt: 2000,
    deleted: 0,
    revisionIds: 'a1b2c3d4e5f6',
    ...overrides,
  };
}
