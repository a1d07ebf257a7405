import type { PropsWithChildren, ReactElement } from "react";

type NoticeProps = PropsWithChildren<{ tone: "info" | "success" | "error"; title?: string }>;

export function Notice({ tone, title, children }: NoticeProps): ReactElement {
  return (
    <p role={tone === "error" ? "alert" : "status"} className={`notice ${tone}`}>
      {title ? <strong>{title}</strong> : null}
      {children}
    </p>
  );
}
