import { useState, type ReactElement } from "react";

import type { Message } from "@/core/records/types";
import { IconButton } from "@/src/components/ui/IconButton";
import { useStoreSelector } from "@/src/hooks/useRecords";
import { findRecordingEntry } from "@/src/services/recordingIndex";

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
  const localRecordingName = useStoreSelector(
    (store) => findRecordingEntry(store, turn.audio_url)?.name,
  );
  const canEditTranscript = isEditable && Boolean(turn.audio_url);

  return (
    <Bubble variant="learner" label="You">
      {turn.text ? (
        <MessageText message={turn} field="text" color="onFill" />
      ) : (
        <StatusLabel icon="microphone" label="Voice message" color="onFill" />
      )}
      {localRecordingName || canEditTranscript ? (
        <BubbleActions>
          {localRecordingName ? <RecordingButton recordingName={localRecordingName} /> : null}
          {canEditTranscript && (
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
