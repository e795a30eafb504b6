import { useEffect } from 'react';

const controlOf = (element) => element?.closest('[tabindex]');

/**
 * Screens and sheets open at once in a browser, so the second half of a double click would press
 * whatever has come under the pointer, such as "Place order" or "Delete". This drops that click.
 */
export function useDoubleClickGuard() {
  useEffect(() => {
    let first = { x: 0, y: 0 };
    function onClick(event) {
      const { x, y, detail, target } = event;
      const control = controlOf(target);
      if (detail <= 1) first = { x, y, control };
      if (control === first.control) return;
      if (control === controlOf(document.elementFromPoint(first.x, first.y)))
        event.stopPropagation();
    }
    document.addEventListener('click', onClick, true);
    return () => document.removeEventListener('click', onClick, true);
  }, []);
}
