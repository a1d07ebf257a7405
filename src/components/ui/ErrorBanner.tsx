import type { ReactElement } from "react";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";

import { Banner } from "./Banner";

export function ErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  return error && <Banner tone="error" message={getErrorMessage(error)} />;
}
