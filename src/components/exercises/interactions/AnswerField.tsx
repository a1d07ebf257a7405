import { use, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_RESPONSE_LENGTH } from "@/core/records/exercise";
import { Icon } from "@/src/components/ui/Icon";
import { TextField, type TextFieldProps } from "@/src/components/ui/TextField";

import type { AnswerProps } from "./InteractionLayout";
import { OPTION_APPEARANCES } from "./optionAppearances";
import { ResponseRefContext } from "./useResponseScroll";

type AnswerFieldProps = TextFieldProps & Pick<AnswerProps, "result">;

/** A field without the keyboard's corrections and suggestions, which would reveal the answer. */
export function AnswerField({ result, ...props }: AnswerFieldProps): ReactElement {
  const responseRef = use(ResponseRefContext);
  const { mark, foreground } =
    OPTION_APPEARANCES[result?.verdict === "incorrect" ? "incorrect" : "correct"];

  return (
    <View ref={result && responseRef} collapsable={false}>
      <TextField
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        maxLength={MAX_RESPONSE_LENGTH}
        readOnly={result !== undefined}
        trailing={
          result &&
          mark && (
            <View style={styles.mark}>
              <Icon name={mark.icon} color={foreground} />
            </View>
          )
        }
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignSelf: "flex-start", paddingTop: 16, paddingRight: 12 },
});
