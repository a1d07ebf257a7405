import { z } from "zod";

export const LEVELS = ["A1", "A2", "B1", "B2", "C1", "C2"] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const LEVEL_LABELS: Record<Level, { title: string; description: string }> = {
  A1: { title: "Beginner", description: "I know a few words and phrases." },
  A2: { title: "Elementary", description: "I can handle simple everyday exchanges." },
  B1: { title: "Intermediate", description: "I can talk about familiar things." },
  B2: { title: "Upper intermediate", description: "I can discuss most topics with ease." },
  C1: { title: "Advanced", description: "I speak fluently, at work or in study." },
  C2: { title: "Proficient", description: "I understand nearly everything." },
};
