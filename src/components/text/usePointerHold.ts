import { useEffect, useRef, type DOMAttributes, type PointerEvent } from "react";

const HOLD_DURATION_MS = 400;
const MAX_MOVE_DISTANCE = 10;

type Hold = { timer: ReturnType<typeof setTimeout>; x: number; y: number };
type GetHoldHandlers = (onHold: (event: PointerEvent) => void) => DOMAttributes<Element>;

/** Detects a long press on DOM elements. A pointer that moves or scrolls cancels it. */
export function usePointerHold(): GetHoldHandlers {
  const hold = useRef<Hold>(undefined);
  useEffect(() => () => clearTimeout(hold.current?.timer), []);

  const cancelHold = (): void => clearTimeout(hold.current?.timer);

  return (onHold) => ({
    onPointerDown: (event) => {
      cancelHold();
      if (event.button !== 0) return;
      const timer = setTimeout(() => onHold(event), HOLD_DURATION_MS);
      hold.current = { timer, x: event.pageX, y: event.pageY };
    },
    onPointerMove: ({ pageX, pageY }) => {
      if (!hold.current) return;
      const distance = Math.hypot(pageX - hold.current.x, pageY - hold.current.y);
      if (distance > MAX_MOVE_DISTANCE) cancelHold();
    },
    onPointerUp: cancelHold,
    onPointerLeave: cancelHold,
    onPointerCancel: cancelHold,
  });
}
