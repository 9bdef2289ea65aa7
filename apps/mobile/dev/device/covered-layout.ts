/**
 * On a phone, a covered screen keeps its layout. In a browser, React Navigation gives it
 * `display: none`, for which `onLayout` would report a size of 0 and a bottom sheet would collapse.
 */
export function keepLayoutOfCoveredScreens(): void {
  window.ResizeObserver = class extends ResizeObserver {
    constructor(callback: ResizeObserverCallback) {
      super((entries, observer) => {
        const displayedEntries = entries.filter(({ target }) => target.getClientRects().length > 0);
        if (displayedEntries.length > 0) callback(displayedEntries, observer);
      });
    }
  };
}
