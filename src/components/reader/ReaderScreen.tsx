import type { ReactElement } from "react";

import type { LibraryItem } from "@/core/records/types";
import { MissingRecordScreen } from "@/src/components/ui/MissingRecordScreen";
import { useChildRecords, useRecord } from "@/src/hooks/useRecords";
import type { ScreenProps } from "@/src/navigation/routes";

import { Reader } from "./Reader";
import { ReaderThemeScreen } from "./ReaderThemeScreen";
import { UnreadableItemScreen } from "./UnreadableItemScreen";
import { useReaderSettings } from "./useReaderSettings";

export function ReaderScreen({ route }: ScreenProps<"Reader">): ReactElement {
  const item = useRecord("libraryItems", route.params.itemId);
  if (!item || item.kind === "video") return <MissingRecordScreen recordName="document" />;
  // A PDF opens while it is still processing, as soon as its page count is known.
  if (item.status === "failed" || item.page_count === null) {
    return <UnreadableItemScreen item={item} />;
  }
  return <ThemedReader key={item.id} item={item} linkedPageNumber={route.params.page} />;
}

type ThemedReaderProps = { item: LibraryItem; linkedPageNumber: number | undefined };

function ThemedReader({ item, linkedPageNumber }: ThemedReaderProps): ReactElement {
  const pages = useChildRecords("textPages", item.id);
  const { settings, changeSettings } = useReaderSettings(item);

  return (
    <ReaderThemeScreen lang={item.lang} theme={settings.theme}>
      {pages && (
        <Reader
          item={item}
          pages={pages}
          linkedPageNumber={linkedPageNumber}
          settings={settings}
          changeSettings={changeSettings}
        />
      )}
    </ReaderThemeScreen>
  );
}
