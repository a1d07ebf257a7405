import { expect, it } from "vitest";

import { seedConversations } from "@/dev/seed/conversations";
import { createLearner } from "@/test/harness/learner";

it("seeds pattern counts that agree with the seeded corrections", async () => {
  const learner = await createLearner();
  await seedConversations(learner.userId);

  const fixes = (await learner.getRecords("messages")).flatMap((message) => message.fixes);
  const patterns = await learner.getRecords("grammarPatterns");
  expect(fixes).not.toHaveLength(0);
  expect(patterns.reduce((total, { wrong }) => total + wrong, 0)).toBe(fixes.length);
});
