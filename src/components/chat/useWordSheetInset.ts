import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

const WORD_CLEARANCE = 40;

/** `wordY` is the selected word's position in the window, as it would be without an inset. */
type Geometry = { wordY: number; sheetHeight: number };

type WordSheetInset = {
  bottomInset: number;
  /** `pageY` is absent when the word was selected without a pointer. */
  setWordPosition: (pageY?: number) => void;
  setSheetHeight: (height: number) => void;
};

function getInset({ wordY, sheetHeight }: Geometry, windowHeight: number): number {
  const sheetTop = windowHeight - sheetHeight;
  return sheetHeight > 0 ? Math.max(wordY + WORD_CLEARANCE - sheetTop, 0) : 0;
}

/** Computes how far the thread must rise for the selected word to clear the word sheet. */
export function useWordSheetInset(): WordSheetInset {
  const { height: windowHeight } = useWindowDimensions();
  const [geometry, setGeometry] = useState<Geometry>({ wordY: 0, sheetHeight: 0 });

  const setWordPosition = (pageY = 0): void => {
    // The sheet dismisses the keyboard, which lowers the thread by the keyboard's height.
    const loweredY = pageY + KeyboardController.state().height;
    setGeometry((current) => ({ ...current, wordY: loweredY + getInset(current, windowHeight) }));
  };
  const setSheetHeight = (sheetHeight: number): void =>
    setGeometry((current) => ({ ...current, sheetHeight }));

  return { bottomInset: getInset(geometry, windowHeight), setWordPosition, setSheetHeight };
}
