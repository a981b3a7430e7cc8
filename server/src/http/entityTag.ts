import type { Context } from 'hono';

/** Evaluates If-None-Match with the weak comparison of RFC 9110, section 13.1.2. */
export function isNotModified(context: Context, entityTag: string): boolean {
  const candidateTags = context.req.header('If-None-Match')?.split(',').map(getOpaqueTag) ?? [];
  return candidateTags.includes('*') || candidateTags.includes(getOpaqueTag(entityTag));
}

function getOpaqueTag(entityTag: string): string {
  return entityTag.trim().replace(/^W\//, '');
}
