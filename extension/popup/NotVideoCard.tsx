import type { ReactElement } from "react";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { AppError } from "@/core/errors";
import type { LinkErrorCode } from "@/core/video/links/VideoLink";

import { AUTO_FOCUS_PROPS } from "./autoFocusProps";

export function NotVideoCard({ errorCode }: { errorCode: LinkErrorCode }): ReactElement {
  const isVideoList = errorCode === "video_link_playlist" || errorCode === "video_link_channel";
  return (
    <section className="card empty">
      <span className="video-badge" />
      <h2 {...AUTO_FOCUS_PROPS}>Not a video page</h2>
      <p className="caption">
        {isVideoList
          ? getErrorMessage(new AppError(errorCode))
          : "Open a video on YouTube or a PeerTube site, or right-click a link to one."}
      </p>
    </section>
  );
}
