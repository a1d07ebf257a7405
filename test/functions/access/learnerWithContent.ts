import { stagePart } from "@/functions/pdf/stagedParts";
import { createConversation } from "@/test/fixtures/conversations";
import { createItem, createPage } from "@/test/fixtures/records";
import { createLearner } from "@/test/harness/learner";

/** Creates a learner whose conversation, library item and staged upload all hold `text`. */
export async function createLearnerWithContent(text) {
  const learner = await createLearner();
  let conversationId, itemId;
  await learner.seed((transaction) => {
    conversationId = createConversation(transaction, { title: text });
    itemId = createItem(transaction, { kind: "pdf", title: text, page_count: 1 });
    createPage(transaction, itemId, 1, `Hoy te cuento ${text} en el mercado. `.repeat(10));
  });
  await stagePart({ userId: learner.userId, itemId }, 0, Buffer.from(text));
  return { ...learner, conversationId, itemId };
}
