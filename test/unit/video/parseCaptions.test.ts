import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { parseCaptions } from "@/functions/video/captions/parseCaptions";

function formatTimestamp(timeMs) {
  return new Date(timeMs).toISOString().slice(11, 23);
}

/** Parses a WebVTT file made from `[startMs, endMs, text]` tuples, and returns such tuples. */
async function parseTuples(...tuples) {
  const blocks = tuples.map(
    ([startMs, endMs, text]) =>
      `${formatTimestamp(startMs)} --> ${formatTimestamp(endMs)}\n${text}`,
  );
  const cues = await parseCaptions(["WEBVTT", ...blocks].join("\n\n"));
  return cues.map(({ start_ms, end_ms, text }) => [start_ms, end_ms, text]);
}

describe("formats", () => {
  const SRT =
    "1\n00:00:01,000 --> 00:00:02,500\nHola\na todos\n\n2\n00:00:03,000 --> 00:00:04,000\n42\n";
  const VTT =
    "WEBVTT\nKind: captions\n\nSTYLE\n::cue { color: red }\n\nintro\n00:01.000 --> 00:02.500 align:start\nHola\na todos\n\n" +
    "NOTE comment\n\n00:02.500 --> 00:03.000\n\nanswer\n00:03.000 --> 00:04.000\n42";

  test.each([
    ["SRT", SRT],
    ["WebVTT with metadata, identifiers and an empty cue", VTT],
    ["a BOM and CRLF", `\uFEFF${SRT.replaceAll("\n", "\r\n")}`],
    ["CR line ends", SRT.replaceAll("\n", "\r")],
    ["spaces around every line", SRT.replaceAll("\n", " \n\t")],
    ["no blank line between cues", SRT.replace("\n\n", "\n")],
    ["a blank line after the timing", SRT.replace("500\n", "500\n \n")],
    ["no spaces around the arrow", SRT.replaceAll(" --> ", "-->")],
    ["coordinates after the timing", SRT.replace("500\n", "500 X1:10 X2:20\n")],
  ])("reads %s", async (_name, source) => {
    expect(await parseCaptions(source)).toEqual([
      { start_ms: 1000, end_ms: 2500, text: "Hola a todos" },
      { start_ms: 3000, end_ms: 4000, text: "42" },
    ]);
  });

  test("reads automatic json3, cutting each line where the next starts", async () => {
    const events = [
      { tStartMs: 0, dDurationMs: 9000, id: 1 },
      { tStartMs: 80, dDurationMs: 6000, segs: [{ utf8: "hoy" }, { utf8: " vamos" }] },
      { tStartMs: 2870, aAppend: 1, segs: [{ utf8: "\n" }] },
      { tStartMs: 2880, segs: [{ utf8: "al mercado" }] },
    ];

    expect(await parseCaptions(JSON.stringify({ events }))).toEqual([
      { start_ms: 80, end_ms: 2880, text: "hoy vamos" },
      { start_ms: 2880, end_ms: 5880, text: "al mercado" },
    ]);
  });

  test.each(["", "WEBVTT", "<html><!-- blocked --></html>", "{", '{"error":429}'])(
    "finds no cues in %j",
    async (source) => expect(await parseCaptions(source)).toEqual([]),
  );

  test("rejects a file with too many lines", async () => {
    await expect(parseCaptions("a\n".repeat(100_000))).rejects.toMatchObject({
      code: "video_captions_too_large",
    });
  });
});

test.each([
  ["c&amp;#39;est th&eacute; &amp; café", "c'est thé & café"],
  ["<i>Hola</i>", "Hola"],
  ["&lt;i&gt;Hola&lt;/i&gt;", "Hola"],
  ["<明日は雨だ>", "<明日は雨だ>"],
  ["a < b y c > d", "a < b y c > d"],
  ['{\\an8}<FONT color="#fff">Hola</FONT><br/>Ana', "Hola Ana"],
  ["<v Ana>hoy<00:00:01.200><c.yellow> vamos</c>", "hoy vamos"],
  ["<ruby>雨<rt>あめ</rt></ruby>です。\n傘を持って。", "雨です。傘を持って。"],
  ["나는\n학생", "나는 학생"],
  ["&lrm;बच्\u200Dचा&nbsp; है", "बच्\u200Dचा है"],
])("cleans the text %j", async (markup, expectedText) => {
  expect(await parseTuples([0, 2000, markup])).toEqual([[0, 2000, expectedText]]);
});

// prettier-ignore
test.each([
  [
    "removes the carried-over line of rolling captions",
    [[0, 2000, "hoy vamos"], [2000, 4000, "hoy vamos\nal mercado"]],
    [[0, 2000, "hoy vamos"], [2000, 4000, "al mercado"]],
  ],
  [
    "removes the transition cue of rolling captions",
    [[0, 1990, "hoy vamos"], [1990, 2000, "hoy vamos\n "], [2000, 4000, "hoy vamos\nal mercado"]],
    [[0, 2000, "hoy vamos"], [2000, 4000, "al mercado"]],
  ],
  [
    "drops a duplicate cue and keeps a later repetition",
    [[0, 900, "Sí"], [0, 900, "Sí"], [2000, 2900, "Sí"]],
    [[0, 900, "Sí"], [2000, 2900, "Sí"]],
  ],
  [
    "keeps a line that is spoken twice in a row",
    [[0, 900, "Sí"], [900, 1800, "Sí"]],
    [[0, 900, "Sí"], [900, 1800, "Sí"]],
  ],
  [
    "merges two speakers who start together",
    [[0, 900, "- Sí"], [0, 1200, "- No"]],
    [[0, 1200, "- Sí - No"]],
  ],
])("%s", async (_name, tuples, expectedTuples) => {
  expect(await parseTuples(...tuples)).toEqual(expectedTuples);
});

test("any cues come out sorted, non-empty and without overlap", async () => {
  const cueTuple = fc
    .tuple(
      fc.nat(20),
      fc.integer({ min: 1, max: 10 }),
      fc.constantFrom("a", "b", "a\nb", "<i></i>"),
    )
    .map(([start, duration, text]) => [start * 500, (start + duration) * 500, text]);

  await fc.assert(
    fc.asyncProperty(fc.array(cueTuple), async (tuples) => {
      let previousEndMs = 0;
      for (const [startMs, endMs, text] of await parseTuples(...tuples)) {
        expect(startMs).toBeGreaterThanOrEqual(previousEndMs);
        expect(endMs).toBeGreaterThan(startMs);
        expect(text).not.toBe("");
        previousEndMs = endMs;
      }
    }),
  );
});
