import { fireEvent, screen } from '@testing-library/react-native';

import { startFaultServer } from '@/dev/fault-server';
import { PDF_VIEWER_TEST_ID } from '@/test/fakes/pdfViewer';

import { renderApp } from './renderApp';

export const getViewer = () => screen.getByTestId(PDF_VIEWER_TEST_ID, { includeHiddenElements: true });

/** Moves a slider by one step, as a screen reader does. `actionName` is `increment` or `decrement`. */
export async function adjustSlider(name, actionName) {
  fireEvent(await screen.findByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Serves one book of 240 pages during the calling file's tests. Returns a `renderApp` that opens it in the Reader. */
export function setUpReader() {
  let server;

  beforeAll(async () => {
    server = await startFaultServer({ books: [{ id: 'incarnation', title: 'On the Incarnation', pageCount: 240 }] });
  });
  afterAll(() => server.close());

  return async function renderReader({ page, ...options } = {}) {
    const path = page === undefined ? '/reader/incarnation' : `/reader/incarnation?page=${page}`;
    const platform = await renderApp({ ...options, path, serverUrl: server.url });
    await screen.findByTestId(PDF_VIEWER_TEST_ID);
    return platform;
  };
}
