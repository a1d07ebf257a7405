import type { ReactElement } from "react";

import type { Message } from "@/core/records/types";

import { Bubble, BubbleActions } from "./Bubble";
import { DeleteTurnButton } from "./DeleteTurnButton";
import { StatusLabel } from "./StatusLabel";

/** For a spoken turn that only another device can send. That device may never come back. */
export function RemoteRecordingNotice({ turn }: { turn: Message }): ReactElement {
  return (
    <Bubble variant="feedback">
      <StatusLabel icon="clock" label="Waiting for the device that recorded it" />
      <BubbleActions>
        <DeleteTurnButton turn={turn} />
      </BubbleActions>
    </Bubble>
  );
}
