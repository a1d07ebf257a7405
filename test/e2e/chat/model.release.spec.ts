import { MODEL_FAULTS, startModelServer } from "@/test/doubles/modelServer";
import { createItem, createPage, createWord } from "@/test/fixtures/records";

import { test as base, expect, getButton, routeToReleaseFunctions, signIn } from "../support/app";
import { getFeedback, getPartnerTexts, openConversation, sendMessage } from "../support/chat";

const TURN_TEXT = "Ayer voy al mercado.";
const REPLY = {
  reply: "¡Qué bien! ¿Y qué compraste allí?",
  translation: "Nice! What did you buy?",
};
const ANALYSIS = {
  is_native_language: false,
  corrected: "Ayer fui al mercado.",
  fixes: [{ pattern_key: "preterite", label: "Preterite", explanation: "The action is over." }],
  correct_pattern_keys: [],
  translation: "Yesterday I went to the market.",
};

const test = base.extend({
  model: async ({ page }, provide) => {
    const model = await startModelServer();
    model.setResponses("tutor_reply", { json: REPLY });
    model.setResponses("turn_analysis", { json: ANALYSIS });
    await routeToReleaseFunctions(page, ["chat"]);
    await provide(model);
    await model.close();
  },
});

/** Pauses the reply after its first words, and returns the function that resumes it. */
function pauseReply(model) {
  let resumeReply;
  const resume = new Promise((resolve) => (resumeReply = resolve));
  model.setResponses("tutor_reply", { json: REPLY, pauseAfter: "bien!", resume });
  return resumeReply;
}

test("the model gets the history, level, formality, due words and weak patterns", async ({
  page,
  learner,
  model,
}) => {
  await learner.seed((transaction) => createWord(transaction, "naranja"));
  await openConversation(page, learner, { formality: "polite", messages: ["Buenos días."] });

  await sendMessage(page, TURN_TEXT);
  await sendMessage(page, "Compré pan.");

  await expect(getPartnerTexts(page)).toHaveCount(3);
  const { headers, body } = model.getRequests("tutor_reply")[1];
  expect(headers.authorization).toBe("Bearer test-ai-key");
  expect(body).toMatchObject({ model: "test-model", stream: true });
  for (const expectedText of ["Spanish", "B1", "polite", "naranja", "Preterite"]) {
    expect(body.messages[0].content).toContain(expectedText);
  }
  expect(body.messages.slice(-4).map(({ content }) => content)).toEqual(
    ["Buenos días.", TURN_TEXT, REPLY.reply, "Compré pan."].map((text) =>
      expect.stringContaining(text),
    ),
  );
});

test("a reply streams in, and completes after the learner has left", async ({
  page,
  learner,
  model,
}) => {
  const resumeReply = pauseReply(model);
  await openConversation(page, learner);
  await sendMessage(page, TURN_TEXT);
  await expect(page.getByTestId("streaming-reply")).toContainText("¡Qué");

  await page.goBack();
  resumeReply();
  await expect.poll(() => learner.getRecords("messages")).toHaveLength(3);
  await page.goForward();

  await expect(getPartnerTexts(page).filter({ hasText: REPLY.reply })).toBeVisible();
  expect(model.getRequests("tutor_reply")).toHaveLength(1);
});

test("a turn stays pending while the model is unavailable", async ({ page, learner, model }) => {
  model.setResponses("tutor_reply", MODEL_FAULTS.unavailable);
  await openConversation(page, learner);
  await sendMessage(page, TURN_TEXT);
  await expect(page.getByText("Pending · trying again")).toBeVisible();

  model.setResponses("tutor_reply", { json: REPLY });

  await expect(getPartnerTexts(page)).toHaveCount(2);
});

test("a failed check keeps the reply, and can be retried", async ({ page, learner, model }) => {
  model.setResponses("turn_analysis", MODEL_FAULTS.unauthorized, { json: ANALYSIS });
  await openConversation(page, learner);
  await sendMessage(page, TURN_TEXT);
  await expect(page.getByText("Not checked")).toBeVisible();
  await expect(getPartnerTexts(page)).toHaveCount(2);

  await getButton(page, "Retry check").click();

  await expect(getFeedback(page)).toContainText("The action is over.");
  expect(model.getRequests("tutor_reply")).toHaveLength(1);
});

test("the partner opens and titles a conversation about a library item", async ({
  page,
  learner,
  model,
}) => {
  model.setResponses("tutor_opening", { json: { ...REPLY, title: "El faro" } });
  let itemId;
  await learner.seed((transaction) => {
    itemId = createItem(transaction);
    createPage(transaction, itemId, 1, "Inés bajaba al muelle.");
  });
  await signIn(page, learner);

  await page.goto(`/chats/new?itemId=${itemId}`);
  await getButton(page, "Start talking").click();

  await expect(page.getByRole("heading", { name: "El faro" })).toBeVisible();
  const [{ body }] = model.getRequests("tutor_opening");
  expect(body.messages[0].content).toContain("Inés bajaba al muelle.");
});
