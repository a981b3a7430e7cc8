import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakePdfViewer } from '@/test/fakes/pdfViewer';
import { pressButton } from '@/test/support/pressControl';
import { adjustSlider, getViewer, setUpReader } from '@/test/support/renderReader';

const renderReader = setUpReader();

async function submitPageInput(input) {
  await pressButton('Go to page');
  fireEvent.changeText(await screen.findByLabelText('Page number'), input);
  await pressButton('Go');
}

describe('go to page', () => {
  it.each(['37', '٣٧', '۳۷'])('accepts "%s"', async (input) => {
    await renderReader();

    await submitPageInput(input);

    expect(screen.getByText('37 / 240')).toBeVisible();
    expect(getViewer()).toHaveProp('page', 37);
  });

  it.each(['', '0', '241', '3.5'])('shows the range error for "%s"', async (input) => {
    await renderReader();

    await submitPageInput(input);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a page from 1 to 240.');
    expect(getViewer()).toHaveProp('page', 1);
  });

  it('offers one return to the previous page', async () => {
    await renderReader({ page: 12 });
    await submitPageInput('200');

    await pressButton('Back to page 12');

    expect(getViewer()).toHaveProp('page', 12);
    expect(screen.queryByRole('button', { name: /^Back to page/ })).toBeNull();
  });
});

describe('contents', () => {
  const PdfViewer = createFakePdfViewer([
    { title: 'Introduction', page: 1, children: [] },
    { title: 'The Divine Dilemma', page: 37, children: [{ title: 'The image restored', page: 44, children: [] }] },
  ]);

  it('is hidden for a book without an outline', async () => {
    await renderReader();

    expect(screen.queryByRole('button', { name: 'Contents' })).toBeNull();
  });

  it('marks the current chapter', async () => {
    await renderReader({ PdfViewer, page: 50 });

    await pressButton('Contents');

    expect(screen.getByRole('button', { name: /current chapter$/ })).toHaveTextContent(/^The image restored/);
  });

  it('jumps to a chapter', async () => {
    await renderReader({ PdfViewer });
    await pressButton('Contents');

    await pressButton('The Divine Dilemma, page 37');

    expect(getViewer()).toHaveProp('page', 37);
  });

  it('shows the current chapter in the toolbar', async () => {
    await renderReader({ PdfViewer });

    fireEvent(getViewer(), 'pageChange', 37);

    expect(await screen.findByText('The Divine Dilemma')).toBeVisible();
  });
});

describe('thumbnail strip', () => {
  it('jumps to a page', async () => {
    await renderReader();
    await pressButton('Pages');

    await pressButton('Page 3');

    expect(getViewer()).toHaveProp('page', 3);
  });

  it('marks a bookmarked page', async () => {
    await renderReader({ page: 37 });
    await pressButton('Pages');

    await pressButton('Bookmark this page');

    expect(await screen.findByRole('button', { name: 'Page 37, bookmarked' })).toBeVisible();
  });
});

describe('toolbars', () => {
  it('hide on a tap', async () => {
    await renderReader();

    fireEvent(getViewer(), 'tap');

    expect(screen.queryByRole('button', { name: 'Display' })).toBeNull();
  });

  it('return through a button that a screen reader can reach', async () => {
    await renderReader();
    fireEvent(getViewer(), 'tap');

    await pressButton('Show toolbars');

    expect(screen.getByRole('button', { name: 'Display' })).toBeVisible();
  });

  it('let a screen reader turn the page with the scrubber', async () => {
    await renderReader({ page: 37 });

    await adjustSlider('Position in the book', 'increment');

    expect(getViewer()).toHaveProp('page', 38);
  });
});

describe('links', () => {
  beforeEach(() => jest.mocked(Linking.openURL).mockClear());

  it('asks before it opens a web link', async () => {
    await renderReader();

    fireEvent(getViewer(), 'linkPress', 'https://example.org/feasts');

    expect(await screen.findByText('It leads to example.org and opens in your browser.')).toBeVisible();
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('opens a web link once it is confirmed', async () => {
    await renderReader();
    fireEvent(getViewer(), 'linkPress', 'https://example.org/feasts');

    await pressButton('Open in browser');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/feasts'));
  });

  it('ignores a link with another scheme', async () => {
    await renderReader();

    fireEvent(getViewer(), 'linkPress', 'tel:123');

    expect(screen.queryByText('Open this link?')).toBeNull();
  });
});

it.each([
  ['toolbar', ['Add note']],
  ['sheet', ['Bookmarks', 'Add a note to page 37']],
])('keeps a note from the %s on its page when a scroll ends behind the editor', async (_origin, buttonNames) => {
  await renderReader({ page: 37 });
  for (const buttonName of buttonNames) await pressButton(buttonName);

  fireEvent(getViewer(), 'pageChange', 38);

  expect(getViewer()).toHaveProp('page', 38);
  expect(screen.getByLabelText('Note on page 37')).toBeVisible();
});

it("shows that a file can't be opened when the viewer rejects it", async () => {
  await renderReader();

  fireEvent(getViewer(), 'error', new Error('File is empty'));

  expect(await screen.findByText("This file can't be opened")).toBeVisible();
});
