import type { CSSProperties, ReactElement } from "react";

/**
 * The DOM control that opens `WordPickerSheet`. It covers its positioned parent, which gives the
 * text a focus ring, and lets the pointer through to the words.
 */
export function PickerButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <button
      type="button"
      lang="en"
      aria-label="Choose a word"
      onClick={(event) => {
        event.stopPropagation();
        onPress();
      }}
      style={BUTTON_CSS}
    />
  );
}

const BUTTON_CSS: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  border: 0,
  background: "none",
  pointerEvents: "none",
};
