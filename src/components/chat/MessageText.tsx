import { createContext, use, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { LanguageCode } from "@/core/languages";
import type { Message } from "@/core/records/types";
import type { Highlight } from "@/core/text/spans";
import { diffCorrection } from "@/core/tutor/correctionDiff";
import { TappableText } from "@/src/components/text/TappableText";
import type { WordSelection } from "@/src/components/text/WordSelection";
import type { ColorName } from "@/src/theme/theme";

type MessageTextSettings = {
  lang: LanguageCode;
  selection: WordSelection;
  onSelectWord?: (pageY?: number) => void;
};

export const MessageTextContext = createContext<MessageTextSettings | null>(null);

export function useMessageTextSettings(): MessageTextSettings {
  const settings = use(MessageTextContext);
  if (!settings) throw new Error("useMessageTextSettings requires a MessageTextContext provider");
  return settings;
}

function getDiffHighlights(original: string, corrected: string, lang: LanguageCode): Highlight[] {
  return diffCorrection(original, corrected, lang).flatMap(({ kind, ...segment }) =>
    kind === "unchanged" ? [] : [{ kind, ...segment }],
  );
}

type MessageTextProps = { message: Message; field: "text" | "correction"; color?: ColorName };

/** A message's text, or its correction as a diff. A long press saves a word. */
export function MessageText({ message, field, color }: MessageTextProps): ReactElement {
  const { lang, selection, onSelectWord } = useMessageTextSettings();
  const text = message[field] ?? "";
  const hasDiff = field === "correction" && message.verdict === "corrected";

  return (
    <TappableText
      testID={`${message.role}-${field}`}
      passage={{
        id: `${message.id}/${field}`,
        text,
        lang,
        encodedTokens: message[`${field}_tokens`],
        source: { source_conversation_id: message.conversation_id },
      }}
      highlights={hasDiff ? getDiffHighlights(message.text, text, lang) : undefined}
      shouldMarkSavedWords={!hasDiff}
      selection={selection}
      trigger="longPress"
      color={color}
      onSelect={onSelectWord}
      style={messageStyles.text}
    />
  );
}

export const messageStyles = StyleSheet.create({
  text: { fontSize: 17, lineHeight: 26 },
});
