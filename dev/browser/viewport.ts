/**
 * Makes `Dimensions`, which react-native-web reads from `visualViewport`,
 * report the phone frame instead of the browser window.
 */
export function fitViewportToBody(): void {
  Object.defineProperties(visualViewport, {
    width: { get: () => document.body.clientWidth },
    height: { get: () => document.body.clientHeight },
    scale: { value: 1 },
  });
  new ResizeObserver(() =>
    visualViewport?.dispatchEvent(new Event('resize')),
  ).observe(document.body);
}
