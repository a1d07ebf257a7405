import type { ReactElement } from "react";

import { ReaderThemeScreen } from "@/src/components/reader/ReaderThemeScreen";
import { Header } from "@/src/components/ui/Header";
import { MissingRecordScreen } from "@/src/components/ui/MissingRecordScreen";
import { useRecord } from "@/src/hooks/useRecords";
import type { ScreenProps } from "@/src/navigation/routes";

import { OriginalPageViewer } from "./OriginalPageViewer";

export function OriginalPageScreen({
  route,
  navigation,
}: ScreenProps<"OriginalPage">): ReactElement {
  const item = useRecord("libraryItems", route.params.itemId);
  if (item?.kind !== "pdf") return <MissingRecordScreen recordName="document" />;

  return (
    <ReaderThemeScreen lang={item.lang} theme={item.theme ?? "light"}>
      <Header title={item.title} titleLang={item.lang} subtitle="Original page" />
      <OriginalPageViewer
        item={item}
        requestedPageNumber={route.params.page}
        onPageChange={(page) => navigation.setParams({ page })}
      />
    </ReaderThemeScreen>
  );
}
