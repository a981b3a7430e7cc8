import type { TFunction } from 'i18next';

import type { Annotation } from './annotation';
import type { AnnotationGroup } from './annotationGroups';

const BOOK_SEPARATOR = '\n\n* * *\n\n';

function formatAnnotation(annotation: Annotation, t: TFunction<'annotations'>): string {
  const heading = t(`${annotation.kind}.name`, { page: annotation.page });
  const body = annotation.kind === 'note' ? annotation.text : annotation.label;
  return body === null ? heading : `${heading}\n${body}`;
}

/** Writes annotations as plain text. Each title, author and text has its own line, so it keeps its own direction. */
export function formatAnnotationExport(groups: AnnotationGroup[], t: TFunction<'annotations'>): string {
  const sections = groups.map(({ book, annotations }) =>
    [`${book.title}\n${book.author}`, ...annotations.map((annotation) => formatAnnotation(annotation, t))].join('\n\n'),
  );
  return `${sections.join(BOOK_SEPARATOR)}\n`;
}
