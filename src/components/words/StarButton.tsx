import type { ReactElement } from "react";

import type { Word } from "@/core/records/types";
import { IconButton } from "@/src/components/ui/IconButton";
import { useWrite } from "@/src/hooks/useWrite";

export function StarButton({ word }: { word: Word }): ReactElement {
  const write = useWrite();
  const { id, starred } = word;
  return (
    <IconButton
      icon="star"
      label={starred ? "Remove star" : "Star"}
      color={starred ? "star" : "ink"}
      isTinted
      isOutlined={!starred}
      onPress={() => write((transaction) => transaction.update("words", id, { starred: !starred }))}
    />
  );
}
