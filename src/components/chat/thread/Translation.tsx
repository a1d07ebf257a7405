import type { ReactElement } from "react";

import type { Message } from "@/core/records/types";
import { Text } from "@/src/components/ui/Text";
import { useProfile } from "@/src/hooks/useRecords";

export function Translation({ message }: { message: Message }): ReactElement | null {
  const { native_lang } = useProfile();
  if (!message.translation) return null;
  return (
    <Text testID={`${message.role}-translation`} variant="caption" color="muted" lang={native_lang}>
      {message.translation}
    </Text>
  );
}
