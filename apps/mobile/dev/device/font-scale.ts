import { Dimensions, type TextProps } from 'react-native';
import { createPersistentStore } from './persistent-store';

/** The outermost element of each Text, and each TextInput. */
const TEXT_SELECTOR = '[dir="auto"]';

interface Fiber {
  memoizedProps: TextProps | null;
  type: unknown;
  return: Fiber | null;
}

/** Read once, at launch. */
export const fontScaleStore = createPersistentStore('fontScale', { fontScale: 1 });

/** react-native-web drops the scaling props, so they are read from the rendering component. */
function getMaxFontScale(element: Element): number {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  let fiber = (hostFiber as Fiber | undefined)?.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Simulates the system's text size setting, which react-native-web lacks. */
export function applyFontScale(): void {
  const { fontScale } = fontScaleStore.getState();
  if (fontScale === 1) return;

  Object.assign(Dimensions.get('window'), { fontScale });
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      element.style.zoom ||= String(Math.min(fontScale, getMaxFontScale(element)));
    }
  }).observe(document.body, { childList: true, subtree: true });
}
