const MAX_CLICK_DISTANCE = 16;

/** A phone cancels a press when a swipe begins, but a browser ends a mouse drag with a click. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  addEventListener('pointerdown', event => (startX = event.clientX), { capture: true });
  addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
