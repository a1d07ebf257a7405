import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import { textImportSchema } from "@/core/library/textImportSchema";

export type TextImportFormState = UseFormReturn<
  z.input<typeof textImportSchema>,
  unknown,
  z.output<typeof textImportSchema>
>;

export function useTextImportForm(): TextImportFormState {
  return useForm({
    resolver: zodResolver(textImportSchema),
    defaultValues: { title: "", text: "" },
  });
}
