export const CONVERSATION_CONTEXT = {
  lang: "es",
  native_lang: "en",
  level: "B1",
  formality: "casual",
  topic: null,
  source_excerpt: null,
  due_terms: [],
  weak_pattern_keys: [],
  history: [],
};

export const LEARNER_TURN = { text: "Ayer voy al mercado.", is_spoken: false };

export const MODEL_REPLY = { reply: "¿Y qué compraste?", translation: "And what did you buy?" };

/** A model's analysis of `LEARNER_TURN`. */
export const MODEL_ANALYSIS = {
  is_native_language: false,
  corrected: "Ayer fui al mercado.",
  fixes: [{ pattern_key: "preterite", label: "Past", explanation: "The action is finished." }],
  correct_pattern_keys: ["prepositions"],
  translation: "Yesterday I went to the market.",
};
