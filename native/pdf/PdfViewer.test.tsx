import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { nativePdfViews } from '@/test/fakes/reactNativePdf';

import { PdfViewer } from './PdfViewer';

jest.mock('react-native-pdf', () => jest.requireActual('@/test/fakes/reactNativePdf'));
jest.useFakeTimers();

const LONG_DELAY_MS = 5000;

const getView = () => nativePdfViews.at(-1);

function runOnView(action) {
  act(() => {
    action(getView());
    getView().deliverEvents();
  });
}

/** Only the iOS adapter measures its container. */
function resizeViewer(width, height) {
  if (Platform.OS === 'ios') fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width, height } } });
}

function renderViewer(overrides = {}) {
  const props = {
    ref: createRef(),
    uri: 'file:///books/incarnation.pdf',
    initialPage: 37,
    scrollMode: 'paged',
    pageDirection: 'ltr',
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onTap: jest.fn(),
    onLinkPress: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  nativePdfViews.length = 0;
  render(<PdfViewer {...props} />);
  resizeViewer(390, 844);
  return props;
}

function renderLoadedViewer(overrides) {
  const props = renderViewer(overrides);
  runOnView((view) => view.loadFile());
  return props;
}

describe.each([
  { pageDirection: 'ltr', scrollMode: 'paged' },
  { pageDirection: 'rtl', scrollMode: 'paged' },
  { pageDirection: 'rtl', scrollMode: 'continuous' },
])('$pageDirection book in $scrollMode mode', (options) => {
  it.each([1, 37, 240])('opens at page %d', (initialPage) => {
    renderLoadedViewer({ ...options, initialPage });

    expect(getView().visiblePage).toBe(initialPage);
  });

  it('reports none of the pages shown during loading', () => {
    const { onPageChange } = renderLoadedViewer(options);

    expect(onPageChange).not.toHaveBeenCalled();
  });

  it('reports none of the pages shown during loading when their events are delayed', () => {
    // iOS sends them together with the load event. Android posts them to the main thread, which can be busy.
    const delayMs = Platform.select({ ios: 0, android: LONG_DELAY_MS });
    const { onPageChange } = renderViewer(options);

    runOnView((view) => {
      view.loadFile();
      view.deliverNextEvent();
      jest.advanceTimersByTime(delayMs);
    });

    expect(onPageChange).not.toHaveBeenCalled();
  });

  it("reports a swipe with the file's page number", () => {
    const { onPageChange } = renderLoadedViewer(options);

    runOnView((view) => view.swipeForward());

    expect(onPageChange.mock.calls).toEqual([[38]]);
  });

  it.each([
    [88, 88],
    [999, 240],
  ])('on a jump to page %d, shows page %d', (page, expectedPage) => {
    const { ref } = renderLoadedViewer(options);

    runOnView(() => ref.current.goToPage(page));

    expect(getView().visiblePage).toBe(expectedPage);
  });

  it('applies a jump that was made before the file loaded', () => {
    const { ref } = renderViewer(options);
    ref.current.goToPage(88);

    runOnView((view) => view.loadFile());

    expect(getView().visiblePage).toBe(88);
  });

  it('reports a swipe immediately after a jump to the page on screen', () => {
    const { ref, onPageChange } = renderLoadedViewer(options);
    ref.current.goToPage(37);

    runOnView((view) => view.swipeForward());

    expect(onPageChange.mock.calls).toEqual([[38]]);
  });

  it('reports a swipe immediately after a jump beyond the last page', () => {
    const { ref, onPageChange } = renderLoadedViewer(options);
    ref.current.goToPage(999);

    runOnView((view) => view.swipeBackward());

    expect(onPageChange.mock.calls).toEqual([[239]]);
  });

  it('reports swipes again after a jump whose target iOS did not report', () => {
    const { ref, onPageChange } = renderLoadedViewer(options);
    ref.current.goToPage(88);
    if (Platform.OS === 'ios') getView().pendingEvents = [];
    jest.advanceTimersByTime(LONG_DELAY_MS);

    runOnView((view) => view.swipeForward());

    expect(onPageChange.mock.calls).toEqual([[89]]);
  });

  it('keeps the page when the view loads the file again', () => {
    const { onPageChange } = renderLoadedViewer(options);
    runOnView((view) => view.swipeForward());

    runOnView((view) => view.loadFile());

    expect(getView().visiblePage).toBe(38);
    expect(onPageChange.mock.calls).toEqual([[38]]);
  });

  it('follows an internal link to its destination', () => {
    const { onPageChange } = renderLoadedViewer(options);

    runOnView((view) => view.tapInternalLink(88));

    expect(getView().visiblePage).toBe(88);
    expect(onPageChange.mock.calls).toEqual([[88]]);
  });

  it('does not mistake a swipe after a tap for a link', () => {
    const { onPageChange } = renderLoadedViewer(options);
    runOnView((view) => view.tapPage());

    runOnView((view) => view.swipeForward());

    expect(onPageChange.mock.calls).toEqual([[38]]);
  });

  it('changes no native prop on a page turn', () => {
    const props = renderLoadedViewer(options);
    const expectedProps = JSON.stringify(getView().props);

    screen.rerender(<PdfViewer {...props} initialPage={38} />);

    expect(nativePdfViews.map((view) => JSON.stringify(view.props))).toEqual([expectedProps]);
  });
});

it.each([
  ['paged', { horizontal: true, enablePaging: true, enableRTL: true }],
  ['continuous', { horizontal: false, enablePaging: false, enableRTL: false }],
])('lays out a right-to-left book for %s mode', (scrollMode, expectedProps) => {
  renderViewer({ pageDirection: 'rtl', scrollMode });

  expect(getView().props).toMatchObject(expectedProps);
});

it("overrides the library's unsuitable defaults", () => {
  renderViewer();

  expect(getView().props).toMatchObject({ trustAllCerts: false, enableDoubleTapZoom: true });
});

it('on rotation, reopens at the current page on iOS and keeps the view on Android', () => {
  const props = renderLoadedViewer();
  screen.rerender(<PdfViewer {...props} initialPage={38} />);

  resizeViewer(844, 390);

  expect(nativePdfViews.map((view) => view.props.page)).toEqual(Platform.select({ ios: [37, 38], android: [37] }));
});

it('converts the outline to 1-based pages', () => {
  const convertIndex = Platform.select({ ios: String, android: Number });
  const untitledNode = { pageIdx: convertIndex(4), children: [] };
  const { onLoad } = renderViewer({ pageDirection: 'rtl' });

  runOnView((view) => view.loadFile([{ title: 'Thout', pageIdx: convertIndex(3), children: [untitledNode] }]));

  expect(onLoad).toHaveBeenCalledWith([{ title: 'Thout', page: 4, children: [{ title: '', page: 5, children: [] }] }]);
});

it.each([undefined, '', '[{"title":'])('treats the outline %j as empty', (outline) => {
  const { onLoad } = renderViewer();

  runOnView((view) => view.loadFile(outline));

  expect(onLoad).toHaveBeenCalledWith([]);
});

it.each([
  ['onPageSingleTap', 'onTap', []],
  ['onPressLink', 'onLinkPress', ['https://example.org']],
  ['onError', 'onError', [new Error('File is empty')]],
])('forwards %s to %s', (nativeName, handlerName, eventArguments) => {
  const props = renderLoadedViewer();

  getView().props[nativeName](...eventArguments);

  expect(props[handlerName]).toHaveBeenCalledWith(...eventArguments);
});
