import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";

import { getNextPageSide } from "@/core/reader/position";
import type { LibraryItem, TextPage } from "@/core/records/types";
import type { TextRange } from "@/core/text/ranges";
import type { Highlight } from "@/core/text/spans";
import { useWordSelection } from "@/src/components/text/useWordSelection";
import { WordSheet } from "@/src/components/text/WordSheet";

import { PagingBar } from "./bars/PagingBar";
import { PracticeBar } from "./bars/PracticeBar";
import { ReaderHeader } from "./bars/ReaderHeader";
import { PageArea } from "./page/PageArea";
import { ReaderMenu } from "./sheets/ReaderMenu";
import { SettingsSheet } from "./sheets/SettingsSheet";
import { useDocumentSearch } from "./useDocumentSearch";
import { usePaging } from "./usePaging";
import { useReadAloud } from "./useReadAloud";
import type { ReaderSettingsControls } from "./useReaderSettings";

type ReaderProps = ReaderSettingsControls & {
  item: LibraryItem;
  /** The pages on this device, which may not be all of them yet. */
  pages: readonly TextPage[];
  linkedPageNumber: number | undefined;
};

function getHighlight(spokenRange?: TextRange, matchRange?: TextRange): Highlight | undefined {
  if (spokenRange) return { ...spokenRange, kind: "spoken" };
  return matchRange && { ...matchRange, kind: "match" };
}

export function Reader({
  item,
  pages,
  linkedPageNumber,
  settings,
  changeSettings,
}: ReaderProps): ReactElement {
  const { lang } = item;
  const paging = usePaging(item, getNextPageSide(lang, settings.vertical), linkedPageNumber);
  const { pageNumber } = paging;
  const page = pages.find(({ page_no }) => page_no === pageNumber);
  const selection = useWordSelection({ shouldSaveOnSelect: true });
  const readAloud = useReadAloud({ lang, pageText: page?.text, paging, selection });
  const search = useDocumentSearch(pageNumber);
  const [openSheet, setOpenSheet] = useState<"settings" | "menu">();
  const [footerHeight, setFooterHeight] = useState(0);
  const [wordSheetHeight, setWordSheetHeight] = useState(0);

  useEffect(() => selection.clear(), [selection, pageNumber, openSheet]);

  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <ReaderHeader
        item={item}
        pageNumber={pageNumber}
        isReadingAloud={readAloud.isPlaying}
        onToggleReadAloud={readAloud.togglePlayback}
        onOpenSettings={() => setOpenSheet("settings")}
        onOpenMenu={() => setOpenSheet("menu")}
      />
      <PageArea
        item={item}
        pages={pages}
        pageNumber={pageNumber}
        page={page}
        selection={selection}
        settings={settings}
        highlight={getHighlight(readAloud.spokenRange, search.matchRange)}
        coveredHeight={Math.max(0, wordSheetHeight - footerHeight)}
        entrySide={paging.entrySide}
        onSwipe={paging.turnPage}
      />
      <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
        {pageNumber === item.page_count && <PracticeBar itemId={item.id} />}
        <PagingBar paging={paging} />
      </View>
      <WordSheet selection={selection} onHeightChange={setWordSheetHeight} />

      {openSheet === "settings" && (
        <SettingsSheet
          lang={lang}
          settings={settings}
          onChange={changeSettings}
          onClose={closeSheet}
        />
      )}
      {openSheet === "menu" && (
        <ReaderMenu
          item={item}
          pages={pages}
          paging={paging}
          search={search}
          onClose={closeSheet}
        />
      )}
      {readAloud.isPlaying && <ScreenWakeLock />}
    </>
  );
}

function ScreenWakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
