import { Fragment, type ReactElement } from "react";

import type { Message } from "@/core/records/types";
import { Divider } from "@/src/components/ui/Divider";
import { Text } from "@/src/components/ui/Text";
import { useProfile } from "@/src/hooks/useRecords";

import { MessageText } from "../MessageText";
import { Bubble, BubbleActions } from "./Bubble";
import { PlaybackButtons } from "./PlaybackButtons";
import { StatusLabel } from "./StatusLabel";
import { Translation } from "./Translation";

/** The analysis of a learner's turn: its verdict or correction, its translation and each fix. */
export function TurnFeedback({ turn }: { turn: Message }): ReactElement {
  const { native_lang } = useProfile();
  const { verdict, fixes } = turn;
  const hasCorrection = verdict === "corrected" || verdict === "native_language";

  return (
    <Bubble variant="feedback" label="Feedback">
      {verdict === "correct" && <StatusLabel icon="check-circle" label="Correct" color="good" />}
      {verdict === "unchecked" && <StatusLabel icon="question-circle" label="Not checked" />}
      {verdict === "native_language" && (
        <StatusLabel icon="lightbulb" label="How to say it" color="ink" />
      )}
      {hasCorrection && <MessageText message={turn} field="correction" />}
      <Translation message={turn} />
      {fixes.map(({ label, explanation }, index) => (
        <Fragment key={index}>
          <Divider />
          <Text variant="caption" lang={native_lang}>
            <Text variant="captionStrong" color="ink">
              {label}
            </Text>
            {`  ${explanation}`}
          </Text>
        </Fragment>
      ))}
      {hasCorrection && (
        <BubbleActions>
          <PlaybackButtons text={turn.correction ?? turn.text} />
        </BubbleActions>
      )}
    </Bubble>
  );
}
