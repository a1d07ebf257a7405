import * as Speech from "expo-speech";
import { z } from "zod";

import { languageCodeSchema, LANGUAGES, type LanguageCode } from "@/core/languages";
import type { LocalValue } from "@/src/storage/localValues";

const VOICE_LIST_TIMEOUT_MS = 1500;

/** Voice identifiers by language. They differ between devices, so the choice is not synced. */
export const PREFERRED_VOICES: LocalValue<Partial<Record<LanguageCode, string>>> = {
  key: "preferred-voices",
  schema: z.partialRecord(languageCodeSchema, z.string()),
  defaultValue: {},
};

export type SpeechOutcome = "finished" | "stopped" | "no_voice";

type Utterance = { text: string; lang: LanguageCode; rate: number; voiceId?: string };

let latestUtteranceId = 0;

function normalizeLocale(locale: string): string {
  return locale.replaceAll("_", "-").toLowerCase();
}

/** Lists the device's voices for `lang`, those of its default region first. */
export async function listVoices(lang: LanguageCode): Promise<Speech.Voice[]> {
  // A browser without voices never resolves the list.
  const timeout = new Promise<Speech.Voice[]>((resolve) =>
    setTimeout(resolve, VOICE_LIST_TIMEOUT_MS, []),
  );
  const voices = await Promise.race([Speech.getAvailableVoicesAsync(), timeout]);
  const isDefaultRegion = (voice: Speech.Voice): boolean =>
    normalizeLocale(voice.language) === normalizeLocale(LANGUAGES[lang].speechLocale);
  return voices
    .filter((voice) => normalizeLocale(voice.language).split("-")[0] === lang)
    .sort((a, b) => Number(isDefaultRegion(b)) - Number(isDefaultRegion(a)));
}

export function stopSpeech(): Promise<void> {
  latestUtteranceId += 1;
  return Speech.stop();
}

/** Interrupts any current speech, and resolves when this utterance ends. */
export async function speakText({ text, lang, rate, voiceId }: Utterance): Promise<SpeechOutcome> {
  const stopping = stopSpeech();
  const utteranceId = latestUtteranceId;
  const [voices] = await Promise.all([listVoices(lang), stopping]);
  if (utteranceId !== latestUtteranceId) return "stopped";

  // Without an explicit voice, Android reads a missing language in the device's own.
  const voice = voices.find(({ identifier }) => identifier === voiceId) ?? voices.at(0);
  if (!voice) return "no_voice";

  return new Promise((resolve) => {
    Speech.speak(text, {
      language: voice.language,
      voice: voice.identifier,
      rate,
      onDone: () => resolve(utteranceId === latestUtteranceId ? "finished" : "stopped"),
      onStopped: () => resolve("stopped"),
      onError: () => resolve(utteranceId === latestUtteranceId ? "no_voice" : "stopped"),
    });
  });
}
