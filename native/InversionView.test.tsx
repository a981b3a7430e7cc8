import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet, View } from 'react-native';

import { InversionView } from './InversionView';

function createView(isInverted, ref) {
  return (
    <InversionView isInverted={isInverted}>
      <View ref={ref} />
    </InversionView>
  );
}

function getEffects() {
  const { props, children } = screen.toJSON();
  const [, overlay] = children;
  return {
    filter: StyleSheet.flatten(props.style).filter,
    overlay: overlay && StyleSheet.flatten(overlay.props.style),
  };
}

it('inverts with a blended overlay on iOS and with a filter on Android', () => {
  render(createView(true));

  expect(getEffects()).toEqual(
    Platform.select({
      ios: {
        overlay: expect.objectContaining({
          backgroundColor: 'white',
          mixBlendMode: 'difference',
          pointerEvents: 'none',
        }),
      },
      android: { filter: [{ invert: 1 }, { hueRotate: '180deg' }] },
    }),
  );
});

it('applies no effect when it is not inverted', () => {
  render(createView(false));

  expect(getEffects()).toEqual({});
});

it('keeps its children mounted in the same native view when toggled', () => {
  const attachRef = jest.fn();
  render(createView(true, attachRef));

  screen.rerender(createView(false, attachRef));

  expect(attachRef).toHaveBeenCalledTimes(1);
  expect(screen.root).toHaveProp('collapsable', false);
});
