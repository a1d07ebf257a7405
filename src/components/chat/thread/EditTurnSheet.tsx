import { useState, type ReactElement } from "react";

import { isSendableText } from "@/core/chat/turnText";
import type { Message } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { Sheet } from "@/src/components/ui/Sheet";
import { TextField } from "@/src/components/ui/TextField";

import { CharacterCounter } from "../composer/CharacterCounter";
import { useMessageTextSettings } from "../MessageText";
import { useTurnActions } from "../useTurnActions";

type EditTurnSheetProps = { turn: Message; onClose: () => void };

/** Resending deletes `turn`, which unmounts the sheet. */
export function EditTurnSheet({ turn, onClose }: EditTurnSheetProps): ReactElement {
  const { lang } = useMessageTextSettings();
  const { resendTurn } = useTurnActions(turn.conversation_id);
  const [text, setText] = useState(turn.text);

  return (
    <Sheet title="Edit and resend" onClose={onClose}>
      <TextField
        label="What you said"
        hint="This replaces your message and its reply."
        lang={lang}
        value={text}
        multiline
        autoFocus
        onChangeText={setText}
      />
      <CharacterCounter text={text} />
      <Button
        label="Resend"
        disabled={!isSendableText(text) || text.trim() === turn.text}
        onPress={() => resendTurn(turn, text)}
      />
    </Sheet>
  );
}
