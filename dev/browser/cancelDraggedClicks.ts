/** In CSS pixels. It equals the distance at which a card's swipe starts. */
const MAX_CLICK_DISTANCE = 24;

/**
 * On a phone, a swipe cancels the press under it. A browser still sends a click,
 * because the swiped card stays under the mouse.
 */
export function cancelDraggedClicks(): void {
  let startX = 0;

  function recordStart(event: PointerEvent): void {
    startX = event.clientX;
  }

  function cancelIfDragged(event: MouseEvent): void {
    // A click from the keyboard has a `detail` of 0 and no position.
    if (
      event.detail > 0 &&
      Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE
    ) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordStart, { capture: true });
  window.addEventListener('click', cancelIfDragged, { capture: true });
}
