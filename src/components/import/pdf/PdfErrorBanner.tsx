import type { ReactElement } from "react";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { getErrorCode } from "@/core/errors";
import { Banner } from "@/src/components/ui/Banner";

type PdfErrorBannerProps = { error: Error; onRetry: (() => void) | undefined };

export function PdfErrorBanner({ error, onRetry }: PdfErrorBannerProps): ReactElement {
  if (getErrorCode(error) === "pdf_no_text") {
    return (
      <Banner
        tone="error"
        message={`${getErrorMessage(error)}. This PDF looks like a scan. Choose one whose text you can select.`}
      />
    );
  }
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: "Try again", onPress: onRetry }}
    />
  );
}
