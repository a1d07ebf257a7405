import { z } from "zod";

export const FORMALITIES = ["casual", "polite", "formal"] as const;
export const formalitySchema = z.enum(FORMALITIES);
export type Formality = z.infer<typeof formalitySchema>;

export const FORMALITY_LABELS: Record<Formality, string> = {
  casual: "Casual",
  polite: "Polite",
  formal: "Formal",
};
