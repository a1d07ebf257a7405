import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { diffCorrection } from "@/core/tutor/correctionDiff";

function formatDiff(segments) {
  const formatSegment = ({ kind, text }) =>
    ({ unchanged: text, removed: `[-${text}]`, added: `[+${text}]` })[kind];
  return segments.map(formatSegment).join("");
}

function joinSegmentsExcept(excludedKind, segments) {
  return segments
    .filter(({ kind }) => kind !== excludedKind)
    .map(({ text }) => text)
    .join("");
}

describe("diffCorrection", () => {
  it.each([
    ["es", "Compré dos manzana.", "Compré dos manzanas.", "Compré dos [-manzana][+manzanas]."],
    ["es", "Veo mi madre.", "Veo a mi madre.", "Veo [+a ]mi madre."],
    ["fr", "Hier j'ai allé ici.", "Hier je suis allé ici.", "Hier [-j'ai][+je suis] allé ici."],
    ["fr", "Je vais à le parc.", "Je vais au parc.", "Je vais [-à le][+au] parc."],
    ["de", "Ich bin müde sehr.", "Ich bin müde.", "Ich bin müde[- sehr]."],
    ["hi", "यह मेरा किताब है।", "यह मेरी किताब है।", "यह [-मेरा][+मेरी] किताब है।"],
    ["ar", "هذا سيارة", "هذه سيارة", "[-هذا][+هذه] سيارة"],
    ["ja", "京都を行きます。", "京都に行きます。", "京都[-を][+に]行きます。"],
    ["ja", "駅で歩きます。", "駅まで歩きます。", "駅[-で][+まで]歩きます。"],
    ["zh", "我有三个书。", "我有三本书。", "我有三[-个][+本]书。"],
  ])("marks the edit in %s: %s", (lang, original, corrected, expected) => {
    expect(formatDiff(diffCorrection(original, corrected, lang))).toBe(expected);
  });

  it.each([
    ["apostrophe style", "fr", "J’aime", "J'aime"],
    ["repeated spaces", "es", "Hola  amigo", "Hola amigo"],
    ["Unicode normalization", "fr", "cafe\u0301", "café"],
    ["character width", "ja", "元気?", "元気？"],
  ])("ignores %s", (_description, lang, original, corrected) => {
    expect(formatDiff(diffCorrection(original, corrected, lang))).toBe(corrected);
  });
});

describe("diffCorrection of arbitrary texts", () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom("el ", "la ", "gato", " de", ".", "猫", "から", "😀"),
  });

  function checkProperty(assertSegments) {
    fc.assert(
      fc.property(
        textArbitrary,
        textArbitrary,
        fc.constantFrom("es", "ja"),
        (original, corrected, lang) =>
          assertSegments(diffCorrection(original, corrected, lang), { original, corrected }),
      ),
    );
  }

  it("reproduces the original, apart from spacing", () => {
    checkProperty((segments, { original }) => {
      const text = joinSegmentsExcept("added", segments);
      expect(text.replaceAll(" ", "")).toBe(original.replaceAll(" ", ""));
    });
  });

  it("reproduces the correction", () => {
    checkProperty((segments, { corrected }) => {
      expect(joinSegmentsExcept("removed", segments)).toBe(corrected);
    });
  });

  it("locates each segment in the correction", () => {
    checkProperty((segments, { corrected }) => {
      for (const { kind, text, start, end } of segments) {
        expect(corrected.slice(start, end)).toBe(kind === "removed" ? "" : text);
      }
    });
  });
});
