import { useState, type ReactElement } from "react";

import type { Message } from "@/core/records/types";
import { IconButton } from "@/src/components/ui/IconButton";

import { MessageText } from "../MessageText";
import { Bubble, BubbleActions } from "./Bubble";
import { EditTurnSheet } from "./EditTurnSheet";
import { RecordingButton } from "./RecordingButton";
import { StatusLabel } from "./StatusLabel";

type LearnerBubbleProps = {
  turn: Message;
  /** Applies to a spoken turn only, whose transcript may be wrong. */
  isEditable: boolean;
};

export function LearnerBubble({ turn, isEditable }: LearnerBubbleProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Bubble variant="learner" label="You">
      {turn.text ? (
        <MessageText message={turn} field="text" color="onFill" />
      ) : (
        <StatusLabel icon="microphone" label="Voice message" color="onFill" />
      )}
      {turn.audio_url ? (
        <BubbleActions>
          <RecordingButton recordingName={turn.audio_url} />
          {isEditable && (
            <IconButton
              icon="pen"
              label="Edit and resend"
              color="onFill"
              onPress={() => setIsEditing(true)}
            />
          )}
        </BubbleActions>
      ) : null}
      {isEditing && <EditTurnSheet turn={turn} onClose={() => setIsEditing(false)} />}
    </Bubble>
  );
}
