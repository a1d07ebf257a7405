import type { ReactElement } from "react";

import type { LibraryItem } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";

import { useOriginalPageAction } from "../useItemActions";

type ScannedPageNoticeProps = { item: LibraryItem; pageNumber: number };

export function ScannedPageNotice({ item, pageNumber }: ScannedPageNoticeProps): ReactElement {
  const action = useOriginalPageAction(item, pageNumber);
  return (
    <EmptyState
      icon="image"
      title="No readable text on this page"
      message="It may be blank, a picture or a scan."
    >
      {action && <Button label={action.label} icon={action.icon} onPress={action.onPress} />}
    </EmptyState>
  );
}
