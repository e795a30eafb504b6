import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

const KEY_MOVES = { ArrowDown: 'next', PageDown: 'next', ArrowUp: 'prev', PageUp: 'prev' };
// One turn of a wheel, or one flick on a trackpad, is a burst of events with no longer gap.
const WHEEL_GAP_MS = 150;
const CLICK_SLOP_PX = 10;

function listen(frame, move, signal) {
  const on = (name, listener) =>
    frame.addEventListener(name, listener, { capture: true, passive: true, signal });
  let lastWheelAt = -Infinity;
  let pressedAtY;

  on('wheel', ({ deltaY, timeStamp }) => {
    if (deltaY === 0) return;
    if (timeStamp - lastWheelAt > WHEEL_GAP_MS) move(deltaY > 0 ? 'next' : 'prev');
    lastWheelAt = timeStamp;
  });

  on('keydown', ({ key }) => {
    if (!KEY_MOVES[key]) return;
    // Focus would be lost along with the page that leaves.
    frame.focus();
    move(KEY_MOVES[key]);
  });

  // A page follows the mouse, so a drag ends on the button where it began, and would click it.
  on('pointerdown', ({ clientY }) => (pressedAtY = clientY));
  on('click', (event) => {
    const isByPointer = event.detail > 0;
    if (isByPointer && Math.abs(event.clientY - pressedAtY) > CLICK_SLOP_PX)
      event.stopPropagation();
  });
}

/** Moves the carousel by wheel and arrow keys, which it ignores by itself. */
export function useMouseAndKeys(frameRef, carouselRef) {
  useFocusEffect(
    useCallback(() => {
      const listening = new AbortController();
      listen(frameRef.current, (way) => carouselRef.current[way](), listening.signal);
      frameRef.current.focus();
      return () => listening.abort();
    }, [frameRef, carouselRef]),
  );
}
