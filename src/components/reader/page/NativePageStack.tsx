import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Passage } from "@/core/words/selection";

import { NativePageView } from "./NativePageView";
import { PageLayer } from "./PageLayer";
import type { PageViewProps } from "./PageViewProps";

type NativePageStackProps = Omit<PageViewProps, "passage"> & {
  pageNumber: number;
  getPassage: (pageNumber: number) => Passage;
};

/** Shows one page, and keeps the two adjacent pages laid out so that a turn only reveals one. */
export function NativePageStack({
  pageNumber,
  getPassage,
  entrySide,
  highlight,
  coveredHeight,
  ...viewProps
}: NativePageStackProps): ReactElement {
  // Deferred, so that the adjacent pages are built after the open page has been painted.
  const preloadCenter = useDeferredValue<number | null>(pageNumber, null);
  const preloadedPageNumbers =
    preloadCenter === null ? [] : [preloadCenter - 1, preloadCenter, preloadCenter + 1];
  const mountedPageNumbers = [...new Set([...preloadedPageNumbers, pageNumber])];

  return (
    <View style={styles.stack}>
      {mountedPageNumbers.map((mountedPageNumber) => {
        const isOpen = mountedPageNumber === pageNumber;
        return (
          <PageLayer key={mountedPageNumber} isVisible={isOpen} entrySide={entrySide}>
            <NumberedPageView
              {...viewProps}
              pageNumber={mountedPageNumber}
              getPassage={getPassage}
              highlight={isOpen ? highlight : undefined}
              coveredHeight={isOpen ? coveredHeight : 0}
            />
          </PageLayer>
        );
      })}
    </View>
  );
}

/** As a component of its own, it keeps the identity of its passage across page turns. */
function NumberedPageView({
  pageNumber,
  getPassage,
  ...viewProps
}: Omit<NativePageStackProps, "entrySide">): ReactElement {
  return <NativePageView passage={getPassage(pageNumber)} {...viewProps} />;
}

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: "hidden" },
});
