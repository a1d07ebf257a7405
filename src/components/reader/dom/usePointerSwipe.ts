import { useRef, type DOMAttributes, type PointerEvent } from "react";

import type { Side } from "@/core/reader/position";
import { DRAG_FOLLOW_RATIO, DRAG_THRESHOLD, getSwipeTargetSide } from "@/core/reader/swipe";

import { PAGE_MARGIN } from "../page/pageMetrics";

/** Less than a full screen, so that the column cut by the edge comes into view whole. */
const SCROLL_STEP_FRACTION = 0.75;

/** Vertical text starts at the right, so `scrollLeft` runs from 0 down to minus the overflow. */
function hasHiddenColumns(scroller: HTMLElement, side: Side): boolean {
  const { scrollLeft, scrollWidth, clientWidth } = scroller;
  const hiddenWidth = side === "left" ? scrollWidth - clientWidth + scrollLeft : -scrollLeft;
  return hiddenWidth > PAGE_MARGIN;
}

/**
 * Detects swipes inside the WebView, where the scroll position is known: on a vertical page wider
 * than the screen, a swipe shows the remaining columns before it turns the page.
 */
export function usePointerSwipe(onSwipe: (side: Side) => void): DOMAttributes<HTMLElement> {
  const originRef = useRef<{ x: number; y: number }>(undefined);

  const endDrag = ({ currentTarget }: PointerEvent<HTMLElement>): void => {
    originRef.current = undefined;
    currentTarget.style.translate = "";
  };

  return {
    onPointerDown: ({ button, isPrimary, clientX, clientY }) => {
      originRef.current = isPrimary && button === 0 ? { x: clientX, y: clientY } : undefined;
    },
    onPointerMove: ({ currentTarget, pointerId, clientX }) => {
      const translationX = clientX - (originRef.current?.x ?? clientX);
      if (Math.abs(translationX) < DRAG_THRESHOLD) return;
      // The capture also keeps the click that ends a mouse drag away from the word under it.
      currentTarget.setPointerCapture(pointerId);
      currentTarget.style.translate = `${translationX * DRAG_FOLLOW_RATIO}px`;
    },
    onPointerUp: (event) => {
      const { currentTarget: scroller, clientX, clientY } = event;
      const origin = originRef.current;
      endDrag(event);
      const side = origin && getSwipeTargetSide(clientX - origin.x, clientY - origin.y);
      if (!side) return;
      if (!hasHiddenColumns(scroller, side)) return onSwipe(side);

      const step = scroller.clientWidth * SCROLL_STEP_FRACTION;
      scroller.scrollBy({ left: side === "left" ? -step : step });
    },
    onPointerCancel: endDrag,
    onPointerLeave: endDrag,
  };
}
