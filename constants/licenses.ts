/** The principal open-source works in the app, by license. These are proper names and are not translated. */
export const LICENSES = [
  {
    name: 'SIL Open Font License 1.1',
    works: 'IBM Plex Sans Arabic, Inter, Literata, Noto Naskh Arabic, Noto Sans Coptic',
  },
  {
    name: 'MIT License',
    works:
      'Expo, i18next, noble, React, React Native, React Native PDF, Reanimated, TanStack Query, XState, Yup, Zustand',
  },
  { name: 'Apache License 2.0', works: 'Android PdfViewer, Pdfium Android' },
  { name: 'BSD 3-Clause License', works: 'PDFium' },
  { name: 'ISC License', works: 'Lucide, Intl PluralRules' },
];
