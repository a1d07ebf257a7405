import type { ReactElement } from "react";

import { MAX_PDF_MEGABYTES, MAX_PDF_PAGE_COUNT } from "@/core/contracts/pdf";
import type { ImportFormProps } from "@/src/components/import/ImportFormProps";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Footer } from "@/src/components/ui/Footer";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { useIsOnline } from "@/src/hooks/useIsOnline";

import { PdfErrorBanner } from "./PdfErrorBanner";
import { PdfProgressCard } from "./PdfProgressCard";
import { usePdfImport } from "./usePdfImport";

export function PdfImportForm({ lang, languageField, onImported }: ImportFormProps): ReactElement {
  const isOnline = useIsOnline();
  const { file, progress, error, chooseFile, cancelImport, retryImport } = usePdfImport(
    lang,
    onImported,
  );

  return (
    <>
      <ScrollContent>
        {file ? (
          <PdfProgressCard file={file} lang={lang} progress={progress} />
        ) : (
          <>
            {languageField}
            {error && <PdfErrorBanner error={error} onRetry={isOnline ? retryImport : undefined} />}
            <EmptyState
              icon="file-pdf"
              title="Read your own PDF"
              message={`A book, an article or class notes, up to ${MAX_PDF_MEGABYTES}\u00A0MB and ${MAX_PDF_PAGE_COUNT}\u00A0pages.`}
            />
          </>
        )}
      </ScrollContent>
      <Footer>
        {file ? (
          <Button label="Cancel" variant="secondary" onPress={cancelImport} />
        ) : (
          <Button label="Choose a PDF" disabled={!isOnline} onPress={chooseFile} />
        )}
      </Footer>
    </>
  );
}
