import { expect, test } from "vitest";

import { getReaderSettings } from "@/core/reader/settings";
import { libraryItemFieldsSchema } from "@/core/records/library";

function buildItem(fields) {
  const requiredFields = {
    kind: "text",
    title: "Text",
    lang: "es",
    status: "ready",
    created_at: 1,
  };
  return libraryItemFieldsSchema.parse({ ...requiredFields, ...fields });
}

test("the first item starts from the default theme and font size", () => {
  const item = buildItem({});
  expect(getReaderSettings(item, [item], "dark")).toMatchObject({ theme: "dark", font_size: 18 });
});

test("a new item starts from the item opened last", () => {
  const items = [
    buildItem({ theme: "cream", font_size: 14, last_opened_at: 10 }),
    buildItem({ theme: "sepia", font_size: 24, last_opened_at: 20 }),
    buildItem({ kind: "video", last_opened_at: 30 }),
  ];
  const settings = getReaderSettings(buildItem({}), items, "light");
  expect(settings).toMatchObject({ theme: "sepia", font_size: 24 });
});

test("an item keeps its own settings", () => {
  const item = buildItem({ theme: "cream", last_opened_at: 10 });
  const laterItem = buildItem({ theme: "dark", last_opened_at: 20 });
  expect(getReaderSettings(item, [item, laterItem], "light").theme).toBe("cream");
});

test.each([
  ["ja", true],
  ["zh", false],
])("a new %s item inherits a Japanese item's layout: %s", (lang, expected) => {
  const items = [buildItem({ lang: "ja", theme: "cream", vertical: true, show_readings: true })];
  const settings = getReaderSettings(buildItem({ lang }), items, "light");
  expect(settings).toMatchObject({ vertical: expected, show_readings: expected });
});

test("a stored vertical flag is ignored outside Chinese, Japanese and Korean", () => {
  const item = buildItem({ lang: "en", theme: "light", vertical: true });
  expect(getReaderSettings(item, [item], "light").vertical).toBe(false);
});
