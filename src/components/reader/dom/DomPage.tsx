"use dom";

import type { DOMProps } from "expo/dom";
import type { ReactElement } from "react";

import { PageScroller, type PageScrollerProps } from "./PageScroller";

type DomPageProps = PageScrollerProps & { pageId: string; dom?: DOMProps };

/**
 * Draws Chinese, Japanese and Korean, because native text has no vertical writing, ruby or language
 * tag. On phones it runs in a WebView: props travel as JSON, callbacks are asynchronous, and the
 * caller keeps it mounted, since a new WebView takes far longer than a page turn.
 */
export default function DomPage({ pageId, dom: _dom, ...props }: DomPageProps): ReactElement {
  return (
    <div style={{ position: "absolute", inset: 0, overflow: "clip" }}>
      <PageScroller key={pageId} {...props} />
    </div>
  );
}
