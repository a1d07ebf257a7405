import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { AppError, getErrorCode, type ErrorCode } from "@/core/errors";
import type { LanguageCode } from "@/core/languages";
import { useServices } from "@/src/hooks/useServices";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { saveMediaFile } from "@/src/services/mediaFiles";
import { importPdf, type PdfFile } from "@/src/services/pdfImport";
import { createId } from "@/src/storage/ids";

import { pickPdfFile } from "./pickPdfFile";

const RETRYABLE_ERROR_CODES: ErrorCode[] = [
  "pdf_upload_incomplete",
  "network_unavailable",
  "timeout",
  "internal",
];

type Attempt = { itemId: string; file: PdfFile; controller: AbortController };

type PdfImport = {
  /** The file that is being imported. */
  file: PdfFile | undefined;
  /** The uploaded fraction of `file`. */
  progress: number;
  error: Error | null;
  chooseFile: () => void;
  cancelImport: () => void;
  /** Defined after a failure that the file did not cause. */
  retryImport: (() => void) | undefined;
};

/** An import continues after the learner leaves the screen, and then reports in a toast. */
export function usePdfImport(lang: LanguageCode, onImported: (itemId: string) => void): PdfImport {
  const navigation = useAppNavigation();
  const { api, mediaStore } = useServices();
  const { store, syncEngine } = useSession();
  const { showToast, showError } = useToast();
  const [progress, setProgress] = useState(0);

  const runAttempt = async ({ itemId, file, controller: { signal } }: Attempt): Promise<void> => {
    const request = { itemId, lang, file, signal, onProgress: setProgress };
    await importPdf({ api, store, syncEngine }, request);

    const item = store.getRecord("libraryItems", itemId);
    if (item?.failure_code === "pdf_no_text") throw new AppError("pdf_no_text");
    if (!mediaStore || !item?.file_key) return;
    await saveMediaFile(store, mediaStore, item.file_key, file.bytes).catch(() =>
      showToast("The text is ready, but the original PDF couldn't be kept on this device."),
    );
  };

  const upload = useMutation({
    mutationFn: runAttempt,
    // The mutation cache would keep the file's bytes in memory.
    gcTime: 0,
    onSuccess: (_, { itemId, controller }) => {
      if (controller.signal.aborted) return;
      if (navigation.isFocused()) onImported(itemId);
      else showToast("Your PDF is in the Library.");
    },
    onError: (error, { controller }) => {
      if (!controller.signal.aborted && !navigation.isFocused()) showError(error);
    },
  });

  const startImport = (file: PdfFile): void => {
    setProgress(0);
    upload.mutate({ itemId: createId(), file, controller: new AbortController() });
  };

  const picker = useMutation({
    mutationFn: pickPdfFile,
    gcTime: 0,
    onMutate: upload.reset,
    onSuccess: (file) => file && startImport(file),
  });

  const canRetry = upload.isError && RETRYABLE_ERROR_CODES.includes(getErrorCode(upload.error));
  return {
    file: upload.isPending ? upload.variables.file : undefined,
    progress,
    error: picker.error ?? upload.error,
    chooseFile: () => picker.mutate(),
    cancelImport: () => {
      upload.variables?.controller.abort();
      upload.reset();
    },
    retryImport: canRetry ? () => startImport(upload.variables.file) : undefined,
  };
}
