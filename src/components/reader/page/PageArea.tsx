import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { supportsVerticalText } from "@/core/languages";
import type { LibraryItem, TextPage } from "@/core/records/types";
import type { Passage } from "@/core/words/selection";

import { DomPageView } from "./DomPageView";
import { NativePageView } from "./NativePageView";
import type { PageViewProps } from "./PageViewProps";
import { PendingPageNotice } from "./PendingPageNotice";
import { ScannedPageNotice } from "./ScannedPageNotice";
import { SwipeArea } from "./SwipeArea";

type PageAreaProps = Omit<PageViewProps, "passage"> & {
  item: LibraryItem;
  pageNumber: number;
  /** Undefined while the page is not on the device. */
  page: TextPage | undefined;
};

export function PageArea({ item, pageNumber, page, ...viewProps }: PageAreaProps): ReactElement {
  const PageView = supportsVerticalText(item.lang) ? DomPageView : NativePageView;
  const passage: Passage = {
    id: String(pageNumber),
    lang: item.lang,
    text: page?.text ?? "",
    encodedTokens: page?.tokens ?? null,
    source: { source_item_id: item.id, source_position: pageNumber },
  };

  return (
    <View style={styles.area}>
      <PageView passage={passage} {...viewProps} />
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
