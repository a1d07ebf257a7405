import { createContext, useRef, type RefObject } from "react";
import type { LayoutChangeEvent, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import type { ScrollContentProps } from "@/src/components/ui/ScrollContent";

/** Distance from the response to the bottom edge of the scroll view. */
const RESPONSE_BOTTOM_MARGIN = 16;

/** Holds the ref for the view of the response: the chosen option or the answer field. */
export const ResponseRefContext = createContext<RefObject<View | null> | undefined>(undefined);

type ResponseScroll = {
  contentRef: RefObject<View | null>;
  responseRef: RefObject<View | null>;
  scrollViewProps: ScrollContentProps;
};

/** Keeps the response visible when the feedback panel reduces the scroll view's height. */
export function useResponseScroll(): ResponseScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const responseRef = useRef<View>(null);
  const scrollYRef = useRef(0);

  const scrollToResponse = (event: LayoutChangeEvent): void => {
    if (!contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    responseRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = top + height + RESPONSE_BOTTOM_MARGIN - viewportHeight;
      if (y > scrollYRef.current) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  };

  return {
    contentRef,
    responseRef,
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: scrollToResponse,
      onScroll: (event) => (scrollYRef.current = event.nativeEvent.contentOffset.y),
    },
  };
}
