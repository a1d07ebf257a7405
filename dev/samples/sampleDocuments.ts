import { readFile } from "node:fs/promises";
import { join } from "node:path";

import type { LanguageCode } from "@/core/languages";
import { extractPdfPages } from "@/functions/pdf/extractPdfPages";

const PAGE_SEPARATOR = /^---$/m;

type SampleDocument = { kind: "pdf" | "text"; lang: LanguageCode; title: string; path: string };

export const SAMPLE_DOCUMENTS = {
  pdf: { kind: "pdf", lang: "es", title: "La llave del faro", path: "la-llave-del-faro.pdf" },
  es: { kind: "text", lang: "es", title: "El mercado de los sábados", path: "texts/es.txt" },
  ja: { kind: "text", lang: "ja", title: "駅長の猫", path: "texts/ja.txt" },
  ko: { kind: "text", lang: "ko", title: "할머니의 김치", path: "texts/ko.txt" },
  zh: { kind: "text", lang: "zh", title: "爷爷的茶馆", path: "texts/zh.txt" },
  ar: { kind: "text", lang: "ar", title: "بائع الكتب", path: "texts/ar.txt" },
  en: { kind: "text", lang: "en", title: "The Night Train", path: "texts/en.txt" },
} satisfies Record<string, SampleDocument>;

export type SampleName = keyof typeof SAMPLE_DOCUMENTS;

export async function readSamplePages(name: SampleName): Promise<string[]> {
  const { kind, lang, path } = SAMPLE_DOCUMENTS[name];
  const content = await readFile(join(__dirname, path));
  if (kind === "pdf") return extractPdfPages(content, lang);
  return content
    .toString()
    .split(PAGE_SEPARATOR)
    .map((text) => text.trim());
}
