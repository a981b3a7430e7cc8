import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { marked } from 'marked';

import { renderCalendar } from './calendar/renderCalendar';
import type { SampleBook } from './sampleBooks';

const FONTS = [
  { family: 'Literata', file: 'literata/400Regular/Literata_400Regular.ttf' },
  { family: 'Literata', file: 'literata/400Regular_Italic/Literata_400Regular_Italic.ttf', style: 'italic' },
  { family: 'Literata', file: 'literata/700Bold/Literata_700Bold.ttf', weight: 700 },
  { family: 'Noto Naskh Arabic', file: 'noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf' },
  { family: 'Noto Naskh Arabic', file: 'noto-naskh-arabic/700Bold/NotoNaskhArabic_700Bold.ttf', weight: 700 },
  { family: 'Noto Sans Coptic', file: 'noto-sans-coptic/NotoSansCoptic_400Regular.ttf' },
];

const SAMPLE_NOTICES: Record<SampleBook['language'], string> = {
  en: 'A sample book for Pijom. Its text is model-written and has not been reviewed by any church.',
  cop: 'A sample book for Pijom. A language model wrote out these traditional prayers, and no church has reviewed them.',
  ar: 'كتاب تجريبي لتطبيق بيجوم. كتب نصه نموذج لغوي، ولم تراجعه أي جهة كنسية.',
  de: 'Ein Beispielbuch für Pijom. Der Text stammt von einem Sprachmodell und ist nicht kirchlich geprüft.',
  fr: 'Livre d’exemple pour Pijom. Son texte, écrit par un modèle de langage, n’a été relu par aucune Église.',
  it: 'Libro di esempio per Pijom. Il testo, scritto da un modello linguistico, non è stato rivisto da alcuna Chiesa.',
  nl: 'Een voorbeeldboek voor Pijom. De tekst is door een taalmodel geschreven en niet kerkelijk nagekeken.',
};

/** Returns a self-contained HTML document. A book without a file in texts/ is its cover alone. */
export function renderBook(book: SampleBook): string {
  const hasText = existsSync(path.join(__dirname, `texts/${book.id}.md`));
  return `<!doctype html>
    <html lang="${book.language}" dir="${book.language === 'ar' ? 'rtl' : 'ltr'}">
      <title>${book.title}</title>
      <style>${FONTS.map(renderFontFace).join('')}${readSource('book.css')}</style>
      <div class="cover">${readSource('ornaments.svg')}${readSource(`covers/${book.id}.svg`)}</div>
      ${hasText ? renderPages(book) : ''}
    </html>`;
}

function renderPages({ id, title, author, language }: SampleBook): string {
  return `
    <div class="title-page">
      <svg viewBox="-104 -104 208 208"><use href="#cross" /></svg>
      <b>${title}</b>
      <p>${author}</p>
      <small>${SAMPLE_NOTICES[language]}</small>
    </div>
    <main class="${id}">
      ${marked.parse(readSource(`texts/${id}.md`), { async: false })}
      ${id === 'coptic-calendar' ? renderCalendar() : ''}
    </main>`;
}

function renderFontFace({ family, file, style = 'normal', weight = 400 }: (typeof FONTS)[number]): string {
  const base64 = readFileSync(require.resolve(`@expo-google-fonts/${file}`), 'base64');
  return `@font-face {
    font-family: '${family}';
    font-style: ${style};
    font-weight: ${weight};
    src: url(data:font/ttf;base64,${base64});
  }`;
}

function readSource(relativePath: string): string {
  return readFileSync(path.join(__dirname, relativePath), 'utf8');
}
