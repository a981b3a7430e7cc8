import { z } from '@hono/zod-openapi';

/** A position in the history of one namespace. */
export interface SyncCursor {
  generationId: string;
  sequence: number;
}

export function formatCursor({ generationId, sequence }: SyncCursor): string {
  return `${generationId}.${sequence}`;
}

function parseCursor(text: string): SyncCursor {
  const [generationId = '', sequence] = text.split('.');
  return { generationId, sequence: Number(sequence) };
}

export const cursorSchema = z
  .string()
  .regex(/^[0-9a-f-]{36}\.\d{1,15}$/)
  .describe('The `cursor` of the previous response.')
  .transform(parseCursor);
