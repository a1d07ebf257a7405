import type { ReactElement } from "react";

import type { LanguageCode } from "@/core/languages";
import { useSpeech } from "@/src/hooks/useSpeech";

import { IconButton, type IconButtonProps } from "./IconButton";

type SpeakButtonProps = Pick<IconButtonProps, "isTinted" | "style"> & {
  text: string;
  lang: LanguageCode;
  label?: string;
};

export function SpeakButton({
  text,
  lang,
  label = "Listen",
  ...props
}: SpeakButtonProps): ReactElement {
  const { isSpeaking, speak, stop } = useSpeech(lang);
  return isSpeaking ? (
    <IconButton {...props} icon="stop" label="Stop" onPress={stop} />
  ) : (
    <IconButton {...props} icon="volume-up" label={label} onPress={() => speak(text)} />
  );
}
