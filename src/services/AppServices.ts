import type { Auth } from "firebase/auth";
import type { ComponentType } from "react";

import type { FunctionsClient } from "@/core/contracts/functionsClient";
import type { LanguageCode } from "@/core/languages";

import type { MediaStore } from "./MediaStore";
import type { Subscriptions } from "./Subscriptions";

export type ChatNoticeProps = {
  lang: LanguageCode;
  /** Puts a sentence into the composer. */
  onSelectSentence: (sentence: string) => void;
};

/** The dependencies that an entry point injects. */
export type AppServices = {
  auth: Auth;
  api: FunctionsClient;
  mediaStore?: MediaStore;
  subscriptions?: Subscriptions;
  /** A notice about the AI server in use, shown above each conversation. */
  ChatNotice?: ComponentType<ChatNoticeProps>;
};
