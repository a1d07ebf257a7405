import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import type { ContractOutput } from "@/core/contracts/contract";
import { importVideoContract } from "@/core/contracts/video";
import type { LanguageCode } from "@/core/languages";
import { useServices } from "@/src/hooks/useServices";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";

import { pickCaptionFile } from "./pickCaptionFile";

type ImportOptions = { lang: LanguageCode; captions: string | null };

type VideoImport = {
  isImporting: boolean;
  error: Error | null;
  /** Differs from the form's language once the learner has accepted an offered one. */
  attemptedLang: LanguageCode;
  importInLanguage: (lang: LanguageCode) => void;
  importWithCaptionFile: () => Promise<void>;
};

export function useVideoImport(
  link: string,
  selectedLang: LanguageCode,
  onImported: (itemId: string) => void,
): VideoImport {
  const { api } = useServices();
  const { syncEngine } = useSession();
  const { showToast, showError } = useToast();

  const { mutate, reset, error, isPending, variables } = useMutation({
    mutationFn: async (options: ImportOptions) => {
      // The server must know of a recent deletion, or it would report that item as a duplicate.
      await syncEngine.syncNow();
      const result = await api.call(importVideoContract, { link, ...options });
      await syncEngine.syncNow();
      return result;
    },
  });
  useEffect(() => reset(), [link, selectedLang, reset]);

  const reportResult = ({ status, item_id }: ContractOutput<typeof importVideoContract>): void => {
    if (status === "duplicate") showToast("Already in your library");
    onImported(item_id);
  };
  // Passed to `mutate`, the callback does not run after the learner has left the screen.
  const startImport = (options: ImportOptions): void =>
    mutate(options, { onSuccess: reportResult });
  const attemptedLang = variables?.lang ?? selectedLang;

  return {
    isImporting: isPending,
    error,
    attemptedLang,
    importInLanguage: (lang) => startImport({ lang, captions: null }),
    importWithCaptionFile: () =>
      pickCaptionFile().then((captions) => {
        if (captions !== null) startImport({ lang: attemptedLang, captions });
      }, showError),
  };
}
