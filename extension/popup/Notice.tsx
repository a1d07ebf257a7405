import type { PropsWithChildren, ReactElement } from "react";

import { AUTO_FOCUS_PROPS } from "./autoFocusProps";

type NoticeProps = PropsWithChildren<{ tone: "info" | "success" | "error"; title?: string }>;

export function Notice({ tone, title, children }: NoticeProps): ReactElement {
  return (
    <p
      {...(tone === "success" && AUTO_FOCUS_PROPS)}
      role={tone === "error" ? "alert" : "status"}
      className={`notice ${tone}`}
    >
      {title ? <strong>{title}</strong> : null}
      {children}
    </p>
  );
}
