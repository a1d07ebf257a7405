import { chatContract, suggestRepliesContract, transcribeContract } from "@/core/contracts/tutor";
import { runWithAllowance } from "@/functions/ai/allowance";
import {
  defineCallable,
  definePrefetchingCallable,
  type Callable,
} from "@/functions/platform/callable";

import { completeExchange, loadChatState } from "./completeExchange";
import { transcribeAudio } from "./transcribeAudio";
import type { Transcriber } from "./Transcriber";
import type { Tutor } from "./Tutor";

export function createTutorFunctions(
  tutor: Tutor,
  transcriber: Transcriber,
): Record<string, Callable> {
  return {
    chat: definePrefetchingCallable(
      chatContract,
      loadChatState,
      (call, state) => completeExchange(tutor, call, state),
      // The memory is for the Japanese and Chinese dictionaries.
      { memory: "1GiB" },
    ),
    suggestReplies: defineCallable(suggestRepliesContract, async ({ userId, input }) => ({
      suggestions: await runWithAllowance(userId, () => tutor.suggestReplies(input)),
    })),
    transcribe: defineCallable(transcribeContract, (call) => transcribeAudio(transcriber, call), {
      memory: "512MiB",
      // The default of 80 recordings at once would not fit in that memory.
      concurrency: 20,
    }),
  };
}
