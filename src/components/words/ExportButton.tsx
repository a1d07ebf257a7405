import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import type { Word } from "@/core/records/types";
import { formatCount } from "@/core/text/format";
import { formatAnkiCsv, formatSpreadsheetCsv } from "@/core/words/wordsCsv";
import { IconButton } from "@/src/components/ui/IconButton";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { Sheet } from "@/src/components/ui/Sheet";
import { useToast } from "@/src/hooks/useToast";
import { exportCsvFile } from "@/src/services/csvExport";

/** Exports the words that the list shows. */
export function ExportButton({ words }: { words: Word[] }): ReactElement {
  const { showError } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: exportFile, isPending } = useMutation({
    mutationFn: ({ fileName, csv }: { fileName: string; csv: string }) =>
      exportCsvFile(fileName, csv),
    // iOS presents the share sheet from this modal, so closing it earlier would dismiss both.
    onSuccess: () => setIsSheetOpen(false),
    onError: showError,
  });

  return (
    <>
      <IconButton
        icon="file-export"
        label="Export"
        color="muted"
        disabled={words.length === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={`Export ${formatCount(words.length, "word")}`}
          hasRows
          onClose={() => setIsSheetOpen(false)}
        >
          <MenuRow
            icon="table"
            label="CSV for a spreadsheet"
            description="With examples, boxes and scores"
            isDisabled={isPending}
            onPress={() =>
              exportFile({ fileName: "verbena-words.csv", csv: formatSpreadsheetCsv(words) })
            }
          />
          <MenuRow
            icon="clone"
            label="CSV for Anki"
            description="The word on the front, its meaning on the back"
            isDisabled={isPending}
            onPress={() => exportFile({ fileName: "verbena-anki.csv", csv: formatAnkiCsv(words) })}
          />
        </Sheet>
      )}
    </>
  );
}
