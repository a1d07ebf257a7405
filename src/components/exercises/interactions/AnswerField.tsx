import type { ReactElement } from "react";

import { MAX_RESPONSE_LENGTH } from "@/core/records/exercise";
import { TextField, type TextFieldProps } from "@/src/components/ui/TextField";

/** A field without the keyboard's corrections and suggestions, which would reveal the answer. */
export function AnswerField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="done"
      maxLength={MAX_RESPONSE_LENGTH}
      {...props}
    />
  );
}
