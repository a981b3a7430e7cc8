import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

const PAGE_COUNT = 240;

/** Models the native view of react-native-pdf 7.0.5 on the current platform, with a file of 240 pages. */
class NativePdfView {
  /** The view's own page number, which Android counts from the end of the file under `enableRTL`. */
  nativePage = 0;
  /** Native events reach JavaScript asynchronously. */
  pendingEvents = [];

  get isReversed() {
    return Platform.OS === 'android' && this.props.enableRTL;
  }

  /** The page of the file that the user sees. */
  get visiblePage() {
    return this.isReversed ? PAGE_COUNT + 1 - this.nativePage : this.nativePage;
  }

  setProps(props) {
    this.props = props;
  }

  loadFile(outline) {
    this.nativePage = 0;
    this.pendingEvents.push(() => this.props.onLoadComplete(PAGE_COUNT, '', { width: 420, height: 595 }, outline));
    // iOS shows page 1 before it jumps, and a reversed Android view overwrites the `page` prop.
    if (Platform.OS === 'ios') this.setPage(1);
    this.setPage(this.isReversed && this.props.page !== 1 ? PAGE_COUNT : this.props.page);
  }

  setPage(nativePage) {
    if (nativePage < 1 || nativePage > PAGE_COUNT) throw new RangeError(`No page ${nativePage} in ${PAGE_COUNT} pages`);
    // Android also reports a jump to the page on screen.
    if (Platform.OS === 'ios' && nativePage === this.nativePage) return;
    this.nativePage = nativePage;
    this.pendingEvents.push(() => this.props.onPageChanged(nativePage, PAGE_COUNT));
  }

  swipeForward() {
    this.setPage(this.nativePage + (this.isReversed ? -1 : 1));
  }

  swipeBackward() {
    this.setPage(this.nativePage + (this.isReversed ? 1 : -1));
  }

  tapPage() {
    this.pendingEvents.push(() => this.props.onPageSingleTap(this.nativePage, 0, 0));
  }

  /** Android also reports the tap, and does not convert `page` for a reversed file. */
  tapInternalLink(page) {
    if (Platform.OS === 'android') this.tapPage();
    this.setPage(page);
  }

  deliverNextEvent() {
    this.pendingEvents.shift()();
  }

  deliverEvents() {
    while (this.pendingEvents.length > 0) this.deliverNextEvent();
  }
}

/** Every view that has been mounted, oldest first. */
export const nativePdfViews = [];

export default function Pdf({ ref, ...props }) {
  const [view] = useState(() => new NativePdfView());
  useLayoutEffect(() => view.setProps(props));
  useLayoutEffect(() => void nativePdfViews.push(view), [view]);
  useImperativeHandle(ref, () => view);
  return null;
}
