import { act, fireEvent, screen } from "@testing-library/react-native";

import { RecordStore } from "@/src/storage/RecordStore";
import { createItem } from "@/test/fixtures/records";

import { renderApp } from "./renderApp";

/** Presses `element`, and waits for the store writes that this starts. */
export async function pressElement(element) {
  fireEvent.press(element, { nativeEvent: { pageY: 100 } });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Adds an item to the running app's store, opens it from the Library, and returns that store. */
export async function openNewItem(fields, createChildRecords, handlers) {
  const openStore = jest.spyOn(RecordStore, "open");
  await renderApp("library", handlers);
  const store = await openStore.mock.results.at(-1).value;

  const itemId = await act(() =>
    store.write((transaction) => {
      const id = createItem(transaction, fields);
      createChildRecords(transaction, id);
      return id;
    }),
  );
  await pressElement(await screen.findByText(fields.title));
  return { store, itemId, getItem: () => store.getRecord("libraryItems", itemId) };
}
