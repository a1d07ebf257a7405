import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

const WORD_CLEARANCE = 40;

/** `wordOffset` is the selected word's distance from the bottom of the window, without an inset. */
type Geometry = { wordOffset: number; sheetHeight: number };

type WordSheetInset = {
  bottomInset: number;
  /** `pageY` is absent when the word was selected without a pointer. */
  setWordPosition: (pageY?: number) => void;
  setSheetHeight: (height: number) => void;
};

function getInset({ wordOffset, sheetHeight }: Geometry): number {
  return sheetHeight > 0 ? Math.max(sheetHeight + WORD_CLEARANCE - wordOffset, 0) : 0;
}

/** Computes how far the thread must rise for the selected word to clear the word sheet. */
export function useWordSheetInset(): WordSheetInset {
  const { height: windowHeight } = useWindowDimensions();
  const [geometry, setGeometry] = useState<Geometry>({ wordOffset: 0, sheetHeight: 0 });

  const setWordPosition = (pageY = 0): void => {
    // The sheet dismisses the keyboard, which lowers the thread by the keyboard's height.
    const offset = windowHeight - pageY - KeyboardController.state().height;
    setGeometry((current) => ({ ...current, wordOffset: offset - getInset(current) }));
  };
  const setSheetHeight = (sheetHeight: number): void =>
    setGeometry((current) => ({ ...current, sheetHeight }));

  return { bottomInset: getInset(geometry), setWordPosition, setSheetHeight };
}
