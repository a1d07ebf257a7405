import { useRef, type PropsWithChildren, type ReactNode } from "react";

import { DRAG_THRESHOLD } from "@/core/reader/swipe";

/** Stops the click that ends a mouse drag, which would save the word where the drag began. */
export function DragClickGuard({ children }: PropsWithChildren): ReactNode {
  const startXRef = useRef(0);
  return (
    <div
      style={{ display: "contents" }}
      onPointerDown={({ clientX }) => {
        startXRef.current = clientX;
      }}
      onClickCapture={(event) => {
        const isPointerClick = event.detail > 0;
        const distance = Math.abs(event.clientX - startXRef.current);
        if (isPointerClick && distance > DRAG_THRESHOLD) event.stopPropagation();
      }}
    >
      {children}
    </div>
  );
}
