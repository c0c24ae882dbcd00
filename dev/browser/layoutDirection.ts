import { I18nManager } from 'react-native';
import type { LayoutDirection } from '../../src/services/Device';

const STORAGE_KEY = 'layoutDirection';

/** The direction of this page load. */
export const LAYOUT_DIRECTION: LayoutDirection =
  localStorage.getItem(STORAGE_KEY) === 'rtl' ? 'rtl' : 'ltr';

/** Takes effect at the next page load. */
export function saveLayoutDirection(direction: LayoutDirection): void {
  localStorage.setItem(STORAGE_KEY, direction);
}

export function applyLayoutDirection(): void {
  document.body.dir = LAYOUT_DIRECTION;
  // react-native-web's I18nManager is a stub that always reports left-to-right.
  const constants = { isRTL: LAYOUT_DIRECTION === 'rtl' };
  Object.assign(I18nManager, constants, { getConstants: () => constants });
}
