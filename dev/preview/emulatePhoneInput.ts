import { TextInput } from 'react-native';

const DRAG_THRESHOLD_PX = 10;

/** On a phone, a swipe that starts on a button does not press it. */
function suppressClicksAfterDrags(): void {
  let startEvent: PointerEvent | undefined;
  window.addEventListener('pointerdown', (event) => (startEvent = event), { capture: true });

  function handleClick(event: MouseEvent) {
    // A click from the keyboard has a `detail` of 0.
    if (!startEvent || event.detail === 0) return;
    if (Math.hypot(event.x - startEvent.x, event.y - startEvent.y) > DRAG_THRESHOLD_PX) event.stopPropagation();
  }
  window.addEventListener('click', handleClick, { capture: true });
}

/** A browser scrolls even an `overflow: hidden` view to reveal a focused input. A phone does not. */
function preventScrollingOfClippedViews(): void {
  function handleScroll({ target }: Event) {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') target.scroll(0, 0);
  }
  window.addEventListener('scroll', handleScroll, { capture: true });
}

/** Supplies the two calls with which a sheet identifies its text inputs. */
function supportSheetInputs(): void {
  Reflect.set(TextInput.State, 'currentlyFocusedInput', TextInput.State.currentlyFocusedField);
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Reflect.set(prototype, 'getScrollableNode', function getScrollableNode(this: HTMLElement) {
      return this;
    });
  }
}

export function emulatePhoneInput(): void {
  suppressClicksAfterDrags();
  preventScrollingOfClippedViews();
  supportSheetInputs();
}
