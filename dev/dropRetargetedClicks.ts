/**
 * After a tap, a browser sends a click to whatever is then under the finger. When the tap was a
 * gesture that opened a sheet, that click would press the sheet. A phone sends no such click.
 */
export function dropRetargetedClicks(): void {
  let pressedElement: Element | null = null;
  addEventListener('pointerdown', event => (pressedElement = event.target as Element), true);
  addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      const sheet = (event.target as Element).closest('[aria-modal="true"]');
      if (
        isFromPointer &&
        sheet &&
        pressedElement?.isConnected &&
        !sheet.contains(pressedElement)
      ) {
        event.stopPropagation();
      }
    },
    true,
  );
}
