import type { ReactElement } from "react";

import { Header } from "@/src/components/ui/Header";
import { MissingRecordScreen } from "@/src/components/ui/MissingRecordScreen";
import { Screen } from "@/src/components/ui/Screen";
import { useRecord } from "@/src/hooks/useRecords";
import type { ScreenProps } from "@/src/navigation/routes";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { OriginalPageViewer } from "./OriginalPageViewer";

export function OriginalPageScreen({ route }: ScreenProps<"OriginalPage">): ReactElement {
  const item = useRecord("libraryItems", route.params.itemId);
  if (!item) return <MissingRecordScreen recordName="document" />;

  return (
    <ThemeProvider lang={item.lang}>
      <Screen>
        <Header title={item.title} titleLang={item.lang} subtitle="Original page" />
        <OriginalPageViewer item={item} initialPage={route.params.page} />
      </Screen>
    </ThemeProvider>
  );
}
