import { LANGUAGE_CODES } from "@/core/languages";
import { createEncodedTokens } from "@/functions/text/tokenize";
import { createConversation } from "@/test/fixtures/conversations";
import { createWord } from "@/test/fixtures/records";

import { expect, getButton, openTab, signIn, test } from "../support/app";
import { getConversationRow, getPartnerTexts, openConversation } from "../support/chat";
import { holdWord } from "../support/words";

const SAMPLES = {
  es: { text: "¿Dónde está el árbol?", word: "Dónde" },
  fr: { text: "L’école est fermée.", word: "école" },
  de: { text: "Er rief:»Komm her«", word: "Komm" },
  ja: { text: "パンを食べませんでした。", word: "食べませんでした", term: "食べる" },
  ar: { text: "كَتَبَ الوَلَدُ، ثم نام.", word: "الوَلَدُ" },
  ko: { text: "나는 학교에 갑니다.", word: "학교에" },
  tr: { text: "Odada ışık yok.", word: "ışık" },
  hi: { text: "बच्चा हिंदी पढ़ता है।", word: "हिंदी" },
  zh: { text: "我喜欢学习中文。", word: "学习" },
  ru: { text: "Кто-то ждёт.", word: "Кто-то" },
  en: { text: "'We can't stay,' she said.", word: "can't" },
  it: { text: "Bevo l’acqua fredda.", word: "acqua" },
  pt: { text: "Levo o guarda-chuva.", word: "guarda-chuva" },
  nl: { text: "Ik heb twee ideeën.", word: "ideeën" },
  pl: { text: "To jest żółw.", word: "żółw" },
};

const CORRECTED_TURN = {
  text: "Compré dos manzana.",
  verdict: "corrected",
  correction: "Compré dos manzanas.",
};

test("holding a word saves it with its sentence, in all 15 languages", async ({
  page,
  learner,
}) => {
  await learner.seed(async (transaction) => {
    for (const lang of LANGUAGE_CODES) {
      const { text } = SAMPLES[lang];
      const messages = [{ text, text_tokens: await createEncodedTokens(text, lang) }];
      const last_message_at = transaction.now - LANGUAGE_CODES.indexOf(lang);
      createConversation(transaction, { lang, title: lang, messages, last_message_at });
    }
  });
  await page.setViewportSize({ width: 390, height: 1400 });
  await signIn(page, learner);
  await openTab(page, "Chats");

  for (const lang of LANGUAGE_CODES) {
    await getConversationRow(page, lang).click();
    await holdWord(page, getPartnerTexts(page), SAMPLES[lang].word);
    await getButton(page, "Back").click();
  }

  const expectedWords = Object.entries(SAMPLES).map(([lang, { text, word, term = word }]) =>
    expect.objectContaining({ lang, term, example: text }),
  );
  await expect
    .poll(() => learner.getRecords("words"))
    .toEqual(expect.arrayContaining(expectedWords));
});

test("a word held in a correction can be reviewed from the recap", async ({ page, learner }) => {
  await openConversation(page, learner, { messages: ["¡Hola!", CORRECTED_TURN] });

  const sheet = await holdWord(page, page.getByTestId("user-correction"), "manzanas");
  await expect(sheet).toContainText("Saved to Words");
  await getButton(page, "Recap").click();
  await getButton(page, "Review these words").click();

  await expect(page).toHaveURL(/review/);
  await expect(page.getByText("manzanas", { exact: true }).filter({ visible: true })).toBeVisible();
});

test("holding a saved word in the learner's bubble opens the existing word", async ({
  page,
  learner,
}) => {
  await learner.seed((transaction) =>
    createWord(transaction, "compré", { translation: "I bought" }),
  );
  await openConversation(page, learner, { messages: ["¡Hola!", CORRECTED_TURN] });

  const sheet = await holdWord(page, page.getByTestId("user-text"), "Compré");

  await expect(sheet).toContainText("Already in Words");
  await expect(sheet).toContainText("I bought");
});
