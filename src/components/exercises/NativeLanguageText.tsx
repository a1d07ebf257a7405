import type { ReactElement } from "react";

import { Text, type TextProps } from "@/src/components/ui/Text";
import { useProfile } from "@/src/hooks/useRecords";

/** For questions, hints and explanations, which are in the learner's native language. */
export function NativeLanguageText(props: Omit<TextProps, "lang">): ReactElement {
  const { native_lang } = useProfile();
  return <Text {...props} lang={native_lang} />;
}
