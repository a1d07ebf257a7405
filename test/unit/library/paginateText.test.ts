import fc from "fast-check";
import { expect, test } from "vitest";

import { normalizePastedText } from "@/core/library/normalizePastedText";
import { paginateText } from "@/core/library/paginateText";

const textArbitrary = fc
  .array(
    fc.constantFrom("Hola", " barco", ". ", "\n", "\n\n", "灯台", "。", "😀", "x".repeat(500)),
    { maxLength: 400, size: "max" },
  )
  .map((parts) => normalizePastedText(`A${parts.join("")}`));

const removeWhitespace = (text) => text.replace(/\s/g, "");

test("the pages hold all of the text, in order", () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(removeWhitespace(paginateText(text, "es").join(""))).toBe(removeWhitespace(text));
    }),
  );
});

test("no page is empty, far longer than a screen, or cut inside a character", () => {
  fc.assert(
    fc.property(textArbitrary, (text) =>
      paginateText(text, "es").every(
        (page) => page.length > 0 && page.length < 1500 && page.isWellFormed(),
      ),
    ),
  );
});

test("pages end at sentence ends", () => {
  const pages = paginateText("Los barcos volvían despacio del mar. ".repeat(100).trim(), "es");

  expect(pages.length).toBeGreaterThan(4);
  expect(pages.filter((page) => !page.endsWith("mar."))).toEqual([]);
});

test("a nearly full page ends with its paragraph", () => {
  const paragraph = "Los barcos volvían despacio del mar. ".repeat(14).trim();

  expect(paginateText(`${paragraph}\n\n${paragraph}`, "es")).toEqual([paragraph, paragraph]);
});
