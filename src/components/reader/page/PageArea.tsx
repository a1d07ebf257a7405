import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { supportsVerticalText } from "@/core/languages";
import type { LibraryItem, TextPage } from "@/core/records/types";

import { DomPageView } from "./DomPageView";
import { NativePageStack } from "./NativePageStack";
import type { PageViewProps } from "./PageViewProps";
import { PendingPageNotice } from "./PendingPageNotice";
import { ScannedPageNotice } from "./ScannedPageNotice";
import { SwipeArea } from "./SwipeArea";
import { usePassageGetter } from "./usePassageGetter";

type PageAreaProps = Omit<PageViewProps, "passage"> & {
  item: LibraryItem;
  pages: readonly TextPage[];
  pageNumber: number;
  /** Undefined while the page is not on the device. */
  page: TextPage | undefined;
};

export function PageArea({
  item,
  pages,
  pageNumber,
  page,
  ...viewProps
}: PageAreaProps): ReactElement {
  const getPassage = usePassageGetter(item, pages);

  return (
    <View style={styles.area}>
      {supportsVerticalText(item.lang) ? (
        <DomPageView passage={getPassage(pageNumber)} {...viewProps} />
      ) : (
        <NativePageStack pageNumber={pageNumber} getPassage={getPassage} {...viewProps} />
      )}
      {/* A notice covers the empty page instead of replacing it, which keeps a WebView loaded. */}
      {!page?.text && (
        <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.notice}>
          <SwipeArea onSwipe={viewProps.onSwipe}>
            {page ? (
              <ScannedPageNotice item={item} pageNumber={pageNumber} />
            ) : (
              <PendingPageNotice isProcessing={item.status === "processing"} />
            )}
          </SwipeArea>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  notice: { flexGrow: 1 },
});
