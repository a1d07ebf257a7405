import type { ReactElement } from "react";

import type { TranscriptCue } from "@/core/records/types";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Header } from "@/src/components/ui/Header";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { MissingRecordScreen } from "@/src/components/ui/MissingRecordScreen";
import { Screen } from "@/src/components/ui/Screen";
import { useChildRecords, useRecord } from "@/src/hooks/useRecords";
import type { ScreenProps } from "@/src/navigation/routes";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { Lesson } from "./Lesson";

function useSortedCues(itemId: string): TranscriptCue[] | undefined {
  const cues = useChildRecords("transcriptCues", itemId);
  return cues && [...cues].sort((a, b) => a.start_ms - b.start_ms);
}

export function LessonScreen({ route }: ScreenProps<"Lesson">): ReactElement {
  const { itemId, startMs } = route.params;
  const item = useRecord("libraryItems", itemId);
  const cues = useSortedCues(itemId);
  if (item?.kind !== "video") return <MissingRecordScreen recordName="lesson" />;

  const placeholder = cues ? (
    <EmptyState
      icon="cloud-download-alt"
      title="The transcript is on its way"
      message="It opens here as soon as it has downloaded, which needs a connection."
    />
  ) : (
    <LoadingState />
  );

  return (
    <ThemeProvider lang={item.lang}>
      <Screen background="card">
        {cues?.length ? (
          // A long transcript downloads in pages, and a controller's cues are fixed.
          <Lesson
            key={`${itemId}/${startMs}/${cues.length}`}
            item={item}
            cues={cues}
            startMs={startMs}
          />
        ) : (
          <>
            <Header title={item.title} titleLang={item.lang} />
            {placeholder}
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}
