import { onTestFinished } from "vitest";

import { startModelServer } from "@/test/doubles/modelServer";
import { MODEL_ANALYSIS, MODEL_REPLY } from "@/test/doubles/tutorFixtures";

/** Starts a model server for the current test, which answers and analyzes every turn. */
export async function startChatModel() {
  const model = await startModelServer();
  onTestFinished(() => model.close());
  model.setResponses("tutor_reply", { json: MODEL_REPLY });
  model.setResponses("turn_analysis", { json: MODEL_ANALYSIS });

  return {
    ...model,
    /** Holds `response` back part-way, and returns the function that lets it finish. */
    pauseResponse(schemaName, response) {
      let resumeResponse;
      const resume = new Promise((resolve) => (resumeResponse = resolve));
      model.setResponses(schemaName, { ...response, resume });
      return resumeResponse;
    },
  };
}
