import fc from "fast-check";
import { expect, test } from "vitest";

import { layOutPage } from "@/core/pdf/layout/layOutPage";

const BOUNDS = { left: 0, right: 200, top: 0, bottom: 200 };

const glyphArbitrary = fc
  .record({
    text: fc.constantFrom(..."aZж語한بक"),
    x: fc.nat(200),
    y: fc.nat(200),
  })
  .map(({ text, x, y }) => ({
    text,
    left: x,
    right: x + 8,
    top: y - 8,
    bottom: y + 2,
    originX: x,
    baseline: y,
    fontSize: 10,
    angle: 0,
    followsInferredSpace: false,
  }));

test("puts every glyph into exactly one line, wherever it is drawn", () => {
  fc.assert(
    fc.property(fc.array(glyphArbitrary, { maxLength: 80, size: "max" }), (glyphs) => {
      const { lines } = layOutPage({ glyphs, bounds: BOUNDS });

      const characters = lines.flatMap(({ text }) => [...text.replace(/\s/g, "")]);
      expect(characters.sort()).toEqual(glyphs.map(({ text }) => text).sort());
    }),
  );
});
