import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { alternateTurns } from "@/functions/ai/modelTurns";

const turnsArbitrary = fc.array(
  fc.record({ role: fc.constantFrom("user", "assistant"), content: fc.string() }),
);

function joinContents(turns) {
  return turns.map(({ content }) => content).join("\n");
}

describe("alternateTurns", () => {
  it("starts with the user and strictly alternates", () => {
    fc.assert(
      fc.property(turnsArbitrary, (turns) => {
        const roles = alternateTurns(turns).map(({ role }) => role);
        expect(roles).toEqual(roles.map((_role, index) => (index % 2 ? "assistant" : "user")));
      }),
    );
  });

  it("keeps all content in order", () => {
    fc.assert(
      fc.property(turnsArbitrary, (turns) => {
        expect(joinContents(alternateTurns(turns))).toContain(joinContents(turns));
      }),
    );
  });
});
