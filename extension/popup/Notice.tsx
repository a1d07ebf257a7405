import type { PropsWithChildren, ReactElement } from "react";

type NoticeProps = PropsWithChildren<{ tone: "info" | "success" | "error"; title?: string }>;

/** A success replaces the form, so it takes over the focus, which also has it read aloud. */
function focusElement(element: HTMLElement | null): void {
  element?.focus();
}

export function Notice({ tone, title, children }: NoticeProps): ReactElement {
  return (
    <p
      {...(tone === "success" && { ref: focusElement, tabIndex: -1 })}
      role={tone === "error" ? "alert" : "status"}
      className={`notice ${tone}`}
    >
      {title ? <strong>{title}</strong> : null}
      {children}
    </p>
  );
}
