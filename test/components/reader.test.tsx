import { act, fireEvent, screen } from "@testing-library/react-native";

import { createPage } from "@/test/fixtures/records";

import { openNewItem, pressElement } from "./support/openNewItem";

const PAGE_TEXTS = ["Llovía.", "Era tarde. Inés bajaba al muelle.", "Amaneció.", "Fin."];

async function openDocument(pageTexts, fields = {}) {
  const openedItem = await openNewItem(
    { title: "Relato", page_count: pageTexts.length, ...fields },
    (transaction, itemId) =>
      pageTexts.forEach((text, index) => createPage(transaction, itemId, index + 1, text)),
  );
  await screen.findByLabelText("Next page");
  return openedItem;
}

describe("a page turn", () => {
  test("shows the next page and saves the position", async () => {
    const { getItem } = await openDocument(PAGE_TEXTS);

    await pressElement(screen.getByLabelText("Next page"));

    expect(screen.getByText("muelle")).toBeOnTheScreen();
    expect(getItem()).toMatchObject({ current_page: 2, progress: 0.5 });
  });

  test("hides the previous page", async () => {
    await openDocument(PAGE_TEXTS);

    await pressElement(screen.getByLabelText("Next page"));

    expect(screen.getByText("Llovía", { includeHiddenElements: true })).not.toBeVisible();
  });

  test("counts for the streak", async () => {
    const { store } = await openDocument(PAGE_TEXTS);
    expect(store.getRecords("profiles")).toMatchObject([{ streak: 0 }]);

    await pressElement(screen.getByLabelText("Next page"));

    expect(store.getRecords("profiles")).toMatchObject([{ streak: 1 }]);
  });

  test("is available to a screen reader through the slider", async () => {
    await openDocument(PAGE_TEXTS);

    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });

    expect(await screen.findByText("Page 2 of 4")).toBeOnTheScreen();
  });
});

test("a one-page text is complete once opened", async () => {
  const { getItem } = await openDocument(["Hola."]);

  expect(getItem().progress).toBe(1);
});

test("the last page leads to a conversation about the text", async () => {
  await openDocument(["Hola.", "Fin."]);
  expect(screen.queryByText("Talk about this")).not.toBeOnTheScreen();
  await pressElement(screen.getByLabelText("Next page"));

  await pressElement(screen.getByText("Talk about this"));

  expect(await screen.findByText("New conversation")).toBeOnTheScreen();
  expect(screen.getByText(/Relato/)).toBeOnTheScreen();
});

test("a new item starts from the last theme, and then keeps its own", async () => {
  const { store, getItem } = await openDocument(["Hola."]);
  await pressElement(screen.getByLabelText("Back"));
  const getOtherItem = () => store.getRecords("libraryItems").find(({ lang }) => lang === "ja");
  expect([getItem().theme, getOtherItem().theme]).toEqual(["cream", "cream"]);

  await pressElement(screen.getByText(getOtherItem().title));
  await pressElement(await screen.findByLabelText("Reader settings"));
  await pressElement(screen.getByLabelText("Dark"));

  expect([getItem().theme, getOtherItem().theme]).toEqual(["cream", "dark"]);
});

test("a tap saves the word with its sentence and source", async () => {
  const { store, itemId } = await openDocument(PAGE_TEXTS, { current_page: 2 });

  await pressElement(screen.getByText("muelle"));

  expect(store.getRecords("words").find(({ term }) => term === "muelle")).toMatchObject({
    example: "Inés bajaba al muelle.",
    source_item_id: itemId,
    source_position: 2,
  });
});

test("a tap reported by the DOM page comes back to it as a selected span", async () => {
  await openDocument(["저 등대."], { lang: "ko" });
  const getDomPageProps = () => screen.UNSAFE_getByType("DomPage").props;

  await act(() => getDomPageProps().onSelectOffset(2));

  expect(await screen.findByText("Saved to Words")).toBeOnTheScreen();
  const [{ spans }] = JSON.parse(JSON.stringify(getDomPageProps().paragraphs));
  expect(spans.filter((span) => span.isSelected)).toMatchObject([{ text: "등대" }]);
});

test("font size changes neither page, bookmark nor progress", async () => {
  const position = { current_page: 2, progress: 0.5 };
  const { getItem } = await openDocument(PAGE_TEXTS, {
    ...position,
    theme: "light",
    font_size: 16,
  });
  await pressElement(screen.getByLabelText("Add bookmark"));
  await pressElement(screen.getByLabelText("Reader settings"));
  const stepFontSize = async (label, expectedFontSize) => {
    const button = screen.getByLabelText(label);
    for (let step = 0; step < 8; step++) await pressElement(button);
    expect(screen.getByLabelText(PAGE_TEXTS[1])).toHaveStyle({ fontSize: expectedFontSize });
  };

  for (let round = 0; round < 5; round++) {
    await stepFontSize("Increase font size", 32);
    await stepFontSize("Decrease font size", 16);
  }

  expect(screen.getByText("Page 2 of 4")).toBeOnTheScreen();
  expect(screen.getByLabelText("Remove bookmark")).toBeOnTheScreen();
  expect(getItem()).toMatchObject(position);
});

test("the offer to add a note ends when the reader closes", async () => {
  await openDocument(PAGE_TEXTS);
  await pressElement(screen.getByLabelText("Add bookmark"));
  expect(screen.getByText("Add note")).toBeOnTheScreen();

  await pressElement(screen.getByLabelText("Back"));

  expect(screen.queryByText("Add note")).not.toBeOnTheScreen();
});

describe("a bookmark with a note", () => {
  beforeEach(async () => {
    await openDocument(PAGE_TEXTS);
    await pressElement(screen.getByLabelText("Add bookmark"));
    await pressElement(screen.getByText("Add note"));
    fireEvent.changeText(screen.getByLabelText("Note"), "Imperfect");
    await pressElement(screen.getByText("Done"));
    await pressElement(screen.getByLabelText("Next page"));
    await pressElement(screen.getByLabelText("More"));
    await pressElement(screen.getByText("Bookmarks"));
  });

  test("is listed with its snippet, and opens its page", async () => {
    const bookmarkRow = screen.getByRole("button", { name: "Imperfect" });
    expect(bookmarkRow).toHaveTextContent(/Page 1.*Llovía/);

    await pressElement(bookmarkRow);

    expect(screen.getByText("Page 1 of 4")).toBeOnTheScreen();
  });

  test("is restored by Undo after its removal", async () => {
    await pressElement(screen.getByLabelText("Remove bookmark on page 1"));
    expect(screen.getByText("No bookmarks yet")).toBeOnTheScreen();

    await pressElement(screen.getByText("Undo"));

    expect(screen.getByText("Imperfect")).toBeOnTheScreen();
  });
});
