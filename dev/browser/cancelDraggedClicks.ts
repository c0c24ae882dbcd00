/** In CSS pixels. It equals the distance at which a card's swipe starts. */
const MAX_CLICK_DISTANCE = 24;

/**
 * On a phone, a swipe cancels the press under it. A browser still sends a click,
 * because the swiped card stays under the mouse.
 */
export function cancelDraggedClicks(): void {
  let startX = 0;
  // Only a view with a gesture handler captures the mouse.
  let isPointerCaptured = false;

  function recordStart(event: PointerEvent): void {
    startX = event.clientX;
    isPointerCaptured = false;
  }

  function recordCapture(): void {
    isPointerCaptured = true;
  }

  function cancelIfDragged(event: MouseEvent): void {
    // A click from the keyboard has a `detail` of 0 and no position.
    if (
      isPointerCaptured &&
      event.detail > 0 &&
      Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE
    ) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordStart, { capture: true });
  window.addEventListener('gotpointercapture', recordCapture);
  window.addEventListener('click', cancelIfDragged, { capture: true });
}
