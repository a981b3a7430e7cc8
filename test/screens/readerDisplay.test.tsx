import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';
import { SYSTEM_BRIGHTNESS } from '@/dev/node/readerPlatform';
import { SCREEN_SIZES } from '@/dev/preview/deviceSettings';
import { pressButton } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { adjustSlider, getViewer, setUpReader } from '@/test/support/renderReader';

const renderReader = setUpReader();

function expectScreenState(platform, expectedState) {
  return waitFor(() => expect(platform.screenState).toMatchObject(expectedState));
}

describe('theme', () => {
  it.each(['sepia', 'night'])('%s colors the toolbars and the open sheet', async (theme) => {
    const expectedStyle = { color: THEME_COLORS[theme].textPrimary };
    await renderReader();
    const bookTitle = screen.getByRole('heading', { name: 'On the Incarnation' });
    await pressButton('Display');

    fireEvent.press(screen.getByRole('radio', { name: new RegExp(theme, 'i') }));

    await waitFor(() => expect(screen.getByRole('heading', { name: 'Display' })).toHaveStyle(expectedStyle));
    expect(bookTitle).toHaveStyle(expectedStyle);
  });

  it.each([
    ['sepia', 'dark-content'],
    ['night', 'light-content'],
  ])('%s gives the status bar %s', async (theme, expectedStyle) => {
    await renderReader({ settings: { theme } });

    expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe(expectedStyle);
  });
});

it('keeps the page when the scroll mode changes', async () => {
  await renderReader({ page: 37 });
  fireEvent(getViewer(), 'pageChange', 38);
  await pressButton('Display');

  fireEvent.press(screen.getByRole('tab', { name: 'Continuous' }));

  await waitFor(() => expect(getViewer().props).toMatchObject({ scrollMode: 'continuous', page: 38 }));
});

describe('brightness', () => {
  async function renderDimmedReader() {
    const platform = await renderReader({ settings: { brightness: 0.25 } });
    await expectScreenState(platform, { brightness: 0.25 });
    return platform;
  }

  it("starts from the system's level", async () => {
    const platform = await renderReader();
    await pressButton('Display');
    await screen.findByRole('adjustable', { value: { text: '70%' } });

    await adjustSlider('Brightness', 'increment');

    await expectScreenState(platform, { brightness: 0.8 });
  });

  it('is clamped to a minimum of 0.2', async () => {
    const platform = await renderDimmedReader();
    await pressButton('Display');

    await adjustSlider('Brightness', 'decrement');

    await expectScreenState(platform, { brightness: 0.2 });
  });

  it('is restored on exit', async () => {
    const platform = await renderDimmedReader();

    await pressButton('Back');

    await expectScreenState(platform, { brightness: SYSTEM_BRIGHTNESS });
  });

  it('is restored in the background', async () => {
    const platform = await renderDimmedReader();

    act(() => platform.lifecycle.setState({ isForeground: false }));

    await expectScreenState(platform, { brightness: SYSTEM_BRIGHTNESS });
  });

  it('is applied again on return to the foreground', async () => {
    const platform = await renderDimmedReader();
    act(() => platform.lifecycle.setState({ isForeground: false }));

    act(() => platform.lifecycle.setState({ isForeground: true }));

    await expectScreenState(platform, { brightness: 0.25 });
  });

  it('is restored by "Use device brightness"', async () => {
    const platform = await renderDimmedReader();
    await pressButton('Display');

    fireEvent.press(screen.getByRole('switch', { name: 'Use device brightness' }));

    await expectScreenState(platform, { brightness: SYSTEM_BRIGHTNESS });
  });
});

describe('screen', () => {
  it.each([{ isKeptAwake: true }, { isPortraitLocked: false }])('has %j in the Reader', async (expectedState) => {
    const platform = await renderReader();

    await expectScreenState(platform, expectedState);
  });

  it.each([{ isKeptAwake: false }, { isPortraitLocked: true }])('has %j after the Reader', async (expectedState) => {
    const platform = await renderReader();

    await pressButton('Back');

    await expectScreenState(platform, expectedState);
  });

  it('is never locked on a tablet', async () => {
    const setPortraitLock = jest.fn().mockResolvedValue();

    await renderApp({ window: SCREEN_SIZES.tablet, screen: { setPortraitLock } });

    await waitFor(() => expect(setPortraitLock.mock.calls).toEqual([[false]]));
  });
});
