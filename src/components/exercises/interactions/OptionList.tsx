import { Fragment, use, type ReactElement } from "react";
import { View } from "react-native";

import { Divider } from "@/src/components/ui/Divider";
import { useKeyboardShortcuts } from "@/src/hooks/useKeyboardShortcuts";

import { AnswerOption } from "./AnswerOption";
import type { AnswerProps } from "./InteractionLayout";
import type { OptionState } from "./optionAppearances";
import { ResponseRefContext } from "./useResponseScroll";

type OptionListProps = AnswerProps & {
  content: { options: string[]; answer: string };
  /** Draws the options as the lines of a document, inside a card. */
  isDocument?: boolean;
};

/** One tap answers the item. On the web, so does the option's number key. */
export function OptionList({
  content: { options, answer },
  isDocument,
  lang,
  result,
  onSubmit,
}: OptionListProps): ReactElement[] {
  const responseRef = use(ResponseRefContext);
  useKeyboardShortcuts(
    Object.fromEntries(options.map((option, index) => [index + 1, () => onSubmit(option)])),
  );

  const getOptionState = (option: string): OptionState => {
    if (result && option === answer) return "correct";
    return option === result?.response ? "incorrect" : "plain";
  };

  return options.map((option, index) => (
    <Fragment key={option}>
      {isDocument && index > 0 && <Divider inset={12} />}
      <View ref={option === result?.response ? responseRef : undefined} collapsable={false}>
        <AnswerOption
          text={option}
          lang={lang}
          state={getOptionState(option)}
          variant={isDocument ? "reading" : "label"}
          isFlat={isDocument}
          disabled={result !== undefined}
          onPress={() => onSubmit(option)}
        />
      </View>
    </Fragment>
  ));
}
