import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { hasAnalysis } from "@/core/chat/thread";
import type { Message } from "@/core/records/types";
import { FadeIn } from "@/src/components/ui/FadeIn";
import { useStoreSelector } from "@/src/hooks/useRecords";
import type { ChatJobState } from "@/src/services/chat/ChatQueue";
import { isAwaitingOtherDevice } from "@/src/services/chat/queuedConversations";

import { useChatJobState } from "../ChatQueueProvider";
import { LearnerBubble } from "./LearnerBubble";
import { RemoteRecordingNotice } from "./RemoteRecordingNotice";
import { StatusLabel } from "./StatusLabel";
import { StreamingReply } from "./StreamingReply";
import { TurnFailure } from "./TurnFailure";
import { TurnFeedback } from "./TurnFeedback";

function getProgressLabel(turn: Message, jobState: ChatJobState | undefined): string | undefined {
  if (jobState?.phase === "running") {
    if (hasAnalysis(turn)) return undefined;
    return turn.text ? "Checking…" : "Transcribing…";
  }
  if (turn.status !== "pending") return undefined;
  return jobState?.phase === "backoff" ? "Pending · trying again" : "Pending";
}

type LearnerTurnProps = { turn: Message; isLatest: boolean; isNew: boolean };

export function LearnerTurn({ turn, isLatest, isNew }: LearnerTurnProps): ReactElement {
  const jobState = useChatJobState(turn.id);
  const isRemoteRecording = useStoreSelector((store) => isAwaitingOtherDevice(store, turn));
  const progressLabel = isRemoteRecording ? undefined : getProgressLabel(turn, jobState);
  const isSettled = turn.status !== "pending" && jobState?.phase !== "running";
  const hasFailure = isSettled && (turn.status === "failed" || !hasAnalysis(turn));
  // Fixed at mount, because a change of container would remount the turn.
  const [isAnimated] = useState(isNew);
  const Container = isAnimated ? FadeIn : View;

  return (
    <Container style={styles.turn}>
      <LearnerBubble turn={turn} isEditable={isLatest && isSettled} />
      {hasAnalysis(turn) && <TurnFeedback turn={turn} />}
      {progressLabel ? (
        <View style={styles.progress}>
          <StatusLabel icon="clock" label={progressLabel} />
        </View>
      ) : null}
      {isRemoteRecording && <RemoteRecordingNotice turn={turn} />}
      {hasFailure && <TurnFailure turn={turn} error={jobState?.error} />}
      {jobState?.phase === "running" && (
        <StreamingReply jobId={turn.id} text={jobState.replyText} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  turn: { gap: 4, paddingTop: 12 },
  progress: { alignItems: "flex-end", paddingHorizontal: 4 },
});
