import fc from "fast-check";
import { expect, test } from "vitest";

import { planItems } from "@/core/exercises/planItems";
import { EXERCISE_TYPES } from "@/core/records/exercise";
import { createMaterial, createSourceWords } from "@/test/fixtures/exercises";

const typesArbitrary = fc.shuffledSubarray([...EXERCISE_TYPES], { minLength: 1 });
const wordsArbitrary = fc
  .integer({ min: 4, max: 15 })
  .map((length) => createSourceWords(Array.from({ length }, (_, index) => `palabra${index}`)));

test("a set has 10 items", () => {
  fc.assert(
    fc.property(typesArbitrary, (types) => {
      expect(planItems(types, createMaterial())).toHaveLength(10);
    }),
  );
});

test("items are spread evenly over the chosen types", () => {
  fc.assert(
    fc.property(typesArbitrary, (types) => {
      const plans = planItems(types, createMaterial());
      for (const type of types) {
        const itemCount = plans.filter((plan) => plan.type === type).length;
        expect(Math.abs(itemCount - 10 / types.length)).toBeLessThan(1);
      }
    }),
  );
});

test("items use as many different words as there are", () => {
  fc.assert(
    fc.property(typesArbitrary, wordsArbitrary, (types, words) => {
      const plans = planItems(types, createMaterial({ words, starredWords: words }));
      expect(new Set(plans.map(({ word }) => word.id)).size).toBe(Math.min(10, words.length));
    }),
  );
});

test("the only starred word goes to the starred items and to no other", () => {
  const words = createSourceWords(["faro", "gato", "mesa", "luz", "mar", "sol"]);

  const plans = planItems(
    ["gap_fill", "starred"],
    createMaterial({ words, starredWords: [words[0]] }),
  );

  const typesWithWord = plans.filter(({ word }) => word.term === "faro").map(({ type }) => type);
  expect(typesWithWord).toEqual(Array(5).fill("starred"));
});

test("a word saved from a text is tested once, with the passage that has it", () => {
  const passages = ["Inés baja al muelle.", "El faro es blanco."];

  const plans = planItems(
    ["gap_fill"],
    createMaterial({ words: createSourceWords(["faro"]), passages }),
  );

  expect(plans.filter(({ word }) => word)).toMatchObject([{ passage: "El faro es blanco." }]);
});

test("items without a word cover every passage", () => {
  const passages = ["Uno.", "Dos.", "Tres.", "Cuatro."];

  const plans = planItems(["reading_comp"], createMaterial({ passages }));

  expect(new Set(plans.map(({ passage }) => passage))).toEqual(new Set(passages));
});
