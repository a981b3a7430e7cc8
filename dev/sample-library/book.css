@page {
  size: 480px 720px;
  margin: 56px 48px 64px;
  @bottom-center {
    content: counter(page);
    font: 12px Literata;
    color: #6b625a;
  }
}
@page arabic {
  @bottom-center {
    content: counter(page, arabic-indic);
    font: 15px 'Noto Naskh Arabic';
  }
}
@page cover {
  margin: 0;
  @bottom-center {
    content: none;
  }
}

:root {
  --rubric: #8a2424;
  --rule: #c9a34e;
  --muted: #6b625a;
}
body {
  margin: 0;
  font:
    16px/1.6 Literata,
    'Noto Naskh Arabic',
    'Noto Sans Coptic';
  font-synthesis: none;
  text-rendering: geometricPrecision;
  color: #231f1c;
}
body:lang(ar) {
  page: arabic;
  font:
    20px/1.8 'Noto Naskh Arabic',
    Literata;
}
body:lang(cop) main > p {
  font:
    20px/1.7 'Noto Sans Coptic',
    Literata;
}

/* Cover and title page */
.ornaments {
  position: absolute;
  width: 0;
  height: 0;
}
.cover {
  page: cover;
  height: 720px;
  overflow: hidden;
  font-weight: 700;
  text-anchor: middle;
  fill: var(--light);
}
.cover svg {
  display: block;
}
.cover .subtitle {
  font-style: italic;
  font-weight: 400;
  fill: var(--gold);
}
.cover .imprint {
  font: 700 13px Literata;
  letter-spacing: 1px;
  text-transform: uppercase;
  fill: var(--gold);
}
.cover .coptic {
  font-family: 'Noto Sans Coptic';
}
.title-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  height: 590px;
  text-align: center;
  break-after: page;
}
.title-page svg {
  width: 64px;
  margin: 80px 0 28px;
  fill: var(--rubric);
}
.title-page b {
  margin-bottom: 16px;
  font-size: 1.5em;
  line-height: 1.35;
  text-wrap: balance;
}
.title-page small {
  margin-top: auto;
  padding-top: 12px;
  border-top: 1px solid var(--rule);
}

/* Text */
h1 {
  margin: 0 0 18px;
  /* Without top padding, glyphs overflow onto the previous page and Chromium repeats the title in the outline. */
  padding: 10px 0;
  border-bottom: 4px double var(--rule);
  font-size: 1.65em;
  line-height: 1.4;
  color: var(--rubric);
}
main > h1 {
  break-before: page;
}
h2 {
  margin: 16px 0 4px;
  font-size: 1.1em;
  color: var(--rubric);
  break-after: avoid;
}
p {
  margin: 0 0 12px;
}
a {
  color: var(--rubric);
}
small {
  font-size: 0.75em;
  color: var(--muted);
}
blockquote {
  margin: 18px 0;
  padding-inline-start: 16px;
  border-inline-start: 3px solid var(--rule);
  font-style: italic;
  color: var(--rubric);
}
table {
  width: 100%;
  margin-bottom: 14px;
  border-collapse: collapse;
  font-size: 0.92em;
}
th,
td {
  padding: 6px;
  border-bottom: 1px solid #e6dcc4;
  text-align: start;
}
th {
  background: #faf3e0;
}

/* One saying on each page */
.desert-fathers-ar {
  font-size: 25px;
  line-height: 1.9;
  text-align: center;
}
.desert-fathers-ar h1 {
  padding: 130px 0 20px;
  font-size: 52px;
}
.desert-fathers-ar h2 {
  margin: 0 0 24px;
  padding: 20px 0 12px;
  border-bottom: 4px double var(--rule);
  font-size: 34px;
  break-before: page;
}
.desert-fathers-ar blockquote {
  margin-top: 28px;
  padding: 14px 16px 2px;
  border: 1px solid var(--rule);
  background: #faf3e0;
  font-size: 21px;
}

/* Calendar: an opening page for each month, then four days on each page */
.month {
  text-align: center;
  break-before: page;
  break-after: page;
}
.month h1 {
  margin: 0;
  font-size: 16px;
}
.month h2 {
  margin: 8px 0 0;
  font-size: 46px;
  line-height: 1.3;
}
.coptic-name {
  font: 24px 'Noto Sans Coptic';
  color: #83600a;
}
.month-grid {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  margin-top: 20px;
  border-block: 1px solid var(--rule);
  line-height: 42px;
}
.month-grid .feast {
  border-radius: 21px;
  background: var(--rubric);
  color: white;
}
.day {
  display: grid;
  grid-template-columns: 72px 1fr;
  align-items: center;
  gap: 14px;
  height: 148px;
  border-bottom: 1px solid var(--rule);
  line-height: 1.5;
  break-inside: avoid;
}
.day-number {
  padding: 10px 0;
  background: #faf3e0;
  font-size: 38px;
  line-height: 1.2;
  text-align: center;
  color: var(--rubric);
}
.day-number small {
  display: block;
  font-size: 12px;
}
.day h3 {
  margin: 0;
  font-size: 20px;
  color: var(--rubric);
}
.day p {
  margin: 2px 0;
}
