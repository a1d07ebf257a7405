import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { z } from "zod";

import { languageCodeSchema, LANGUAGES, type LanguageCode } from "@/core/languages";
import type { LocalValue } from "@/src/storage/localValues";

import { initializeAudioMode } from "./audioMode";

const BROWSER_VOICES_TIMEOUT_MS = 1500;
/** Apple's robotic and novelty voices, and Android's voices that need a connection. */
const UNSUITABLE_VOICE_ID = /^com\.apple\.(?:eloquence|speech\.synthesis)\.|-network$/;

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

function loadDeviceVoices(): Promise<Speech.Voice[]> {
  const voices = Speech.getAvailableVoicesAsync();
  // Android can take seconds to start its engine. A browser without voices never resolves.
  if (Platform.OS !== "web") return voices;
  const timeout = new Promise<Speech.Voice[]>((resolve) =>
    setTimeout(resolve, BROWSER_VOICES_TIMEOUT_MS, []),
  );
  return Promise.race([voices, timeout]);
}

/** Lists the device's voices for `lang`, the best default first. */
export async function listVoices(lang: LanguageCode): Promise<Speech.Voice[]> {
  const defaultLocale = normalizeLocale(LANGUAGES[lang].speechLocale);
  const getScore = ({ identifier, language, quality }: Speech.Voice): number =>
    (UNSUITABLE_VOICE_ID.test(identifier) ? 0 : 4) +
    (normalizeLocale(language) === defaultLocale ? 2 : 0) +
    (quality === "Enhanced" ? 1 : 0);

  return (await loadDeviceVoices())
    .filter((voice) => normalizeLocale(voice.language).split("-")[0] === lang)
    .sort((a, b) => getScore(b) - getScore(a));
}

export function stopSpeech(): Promise<void> {
  latestUtteranceId += 1;
  return Speech.stop();
}

/** Interrupts any current speech, and resolves when this utterance ends. */
export async function speakText({ text, lang, rate, voiceId }: Utterance): Promise<SpeechOutcome> {
  const stopping = stopSpeech();
  const utteranceId = latestUtteranceId;
  const [voices] = await Promise.all([listVoices(lang), stopping, initializeAudioMode()]);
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
