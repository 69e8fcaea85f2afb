/**
 * In a browser the stack hides a covered screen with `display: none`, so a FlashList on it measures every row as 0 and
 * loses its position. A phone keeps the layout of a covered screen, and this rule does the same.
 */
export function preserveScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }`;
  document.head.append(style);
}
