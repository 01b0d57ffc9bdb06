/**
 * Runs in the page. Imitates the system font size, which react-native-web ignores. Icons and
 * initials are hidden from screen readers and keep their size, as on a phone.
 */
export function scaleFonts(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const selector = ':is([dir=auto], input):not([aria-hidden=true], [data-font-scaled])';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const {fontSize, lineHeight} = getComputedStyle(element);
    element.dataset.fontScaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}
