/**
 * Runs in the page, so it references nothing outside itself. Reports horizontal page overflow and
 * text that a container cuts off. Text that scrolls into view or ends in an ellipsis is not a fault.
 */
export function findLayoutFaults() {
  const TOLERANCE_PX = 2;
  const isScrollable = (overflow) => overflow === 'auto' || overflow === 'scroll';

  function isTruncated(style) {
    return style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
  }

  function isClipped(textNode) {
    const range = document.createRange();
    range.selectNodeContents(textNode);
    let text = range.getBoundingClientRect();
    // A glyph box is taller than its ink, and can exceed the line height without losing any.
    const verticalTolerance = parseFloat(getComputedStyle(textNode.parentElement).fontSize) / 3;
    // Wrapped text can end its lines with a space that hangs outside the container.
    const horizontalTolerance =
      range.getClientRects().length > 1 ? verticalTolerance : TOLERANCE_PX;
    let scrollsHorizontally = false;
    let scrollsVertically = false;

    for (let element = textNode.parentElement; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      const box = element.getBoundingClientRect();
      if (isTruncated(style)) text = box;
      scrollsHorizontally ||= isScrollable(style.overflowX);
      scrollsVertically ||= isScrollable(style.overflowY);
      const clipsHorizontally = !scrollsHorizontally && style.overflowX !== 'visible';
      const clipsVertically = !scrollsVertically && style.overflowY !== 'visible';
      const horizontalExcess = Math.max(box.left - text.left, text.right - box.right);
      const verticalExcess = Math.max(box.top - text.top, text.bottom - box.bottom);
      if (clipsHorizontally && horizontalExcess > horizontalTolerance) return true;
      if (clipsVertically && verticalExcess > verticalTolerance) return true;
    }
    return false;
  }

  /** Excludes inactive screens and icons. */
  function isShown({ parentElement, textContent }) {
    return (
      textContent.trim() !== '' &&
      parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !parentElement.closest('[aria-hidden="true"], [inert]')
    );
  }

  const faults = [];
  if (document.documentElement.scrollWidth > window.innerWidth) faults.push('Horizontal overflow');
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    if (isShown(textNode) && isClipped(textNode)) faults.push(`Clipped: ${textNode.textContent}`);
  }
  return faults;
}
