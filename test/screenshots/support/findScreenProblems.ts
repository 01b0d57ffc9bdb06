/**
 * Runs in the page, so it cannot use anything outside its own body. Lists the controls without a
 * name or under 48 dp, the amounts that are cut off, and the text that leaves the screen sideways.
 */
export function findScreenProblems(): string[] {
  const MIN_TARGET_SIZE = 48;
  const TOLERANCE = 0.6;
  const CONTROL_SELECTOR =
    'button, input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

  function listVisibleElements(selector: string): HTMLElement[] {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      element => element.checkVisibility() && !element.closest('[aria-hidden=true], dialog'),
    );
  }

  function isInHorizontalScroller(element: Element | null): boolean {
    if (element === null) {
      return false;
    }
    const {overflowX} = getComputedStyle(element);
    return overflowX === 'auto' || isInHorizontalScroller(element.parentElement);
  }

  const problems: string[] = [];
  for (const control of listVisibleElements(CONTROL_SELECTOR)) {
    const name = control.getAttribute('aria-label') || control.innerText;
    const {width, height} = control.getBoundingClientRect();
    if (!/[\p{L}\d]/u.test(name)) {
      problems.push(`A control has no name: ${control.outerHTML.slice(0, 120)}`);
    }
    if (Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE) {
      problems.push(`Control "${name}" is ${Math.round(width)} by ${Math.round(height)} dp`);
    }
  }
  for (const text of listVisibleElements('[dir=auto]')) {
    const isCutOff = text.scrollWidth > text.clientWidth + 1;
    if (isCutOff && /Rp\d/.test(text.innerText)) {
      problems.push(`Amount "${text.innerText}" is cut off`);
    }
    const {left, right} = text.getBoundingClientRect();
    if ((left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(text)) {
      problems.push(`Text "${text.innerText}" leaves the screen`);
    }
  }
  return problems;
}
