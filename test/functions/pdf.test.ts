import { randomUUID } from "node:crypto";

import { describe, expect, test, vi } from "vitest";

import {
  cancelPdfImportContract,
  expirePdfImportContract,
  MAX_PDF_BYTE_COUNT,
  processPdfContract,
  uploadPdfPartContract,
} from "@/core/contracts/pdf";
import { syncContract } from "@/core/contracts/sync";
import { AppError } from "@/core/errors";
import { getDatabase } from "@/functions/platform/firebase";
import { importPdf } from "@/src/services/pdfImport";
import { MemoryStorage } from "@/test/doubles/MemoryStorage";
import { openMemoryStore } from "@/test/doubles/memoryStore";
import { syncFully } from "@/test/doubles/MemorySyncServer";
import {
  createLockedPdf,
  createPageTexts,
  createScannedPdf,
  createTextPdf,
} from "@/test/fixtures/pdfFiles";
import { createItem } from "@/test/fixtures/records";
import { createTypesetPdf, typesetLines } from "@/test/fixtures/typesetPdf";
import { createLearner } from "@/test/harness/learner";

async function createDevice() {
  const learner = await createLearner({ profile: null });
  const { api } = await learner.createSignedInClient();
  const store = await openMemoryStore(new MemoryStorage(), Date.now, learner.userId);

  /** Runs the app's import, and returns the item as the device first sees it. */
  async function importFile(bytes, options = {}) {
    const request = {
      itemId: randomUUID(),
      lang: "es",
      file: { name: "Mis_cuentos.pdf", bytes },
      signal: new AbortController().signal,
      onProgress: () => {},
      ...options,
    };
    await importPdf({ api, store, syncEngine: { requestSync: () => {} } }, request);
    return store.getRecord("libraryItems", request.itemId);
  }
  return { learner, api, store, importFile };
}

async function countServerDocuments(learner) {
  const parts = await getDatabase().collection(`uploads/${learner.userId}/pdfParts`).select().get();
  const items = await learner.getRecords("libraryItems");
  const pages = await learner.getRecords("textPages");
  return { parts: parts.size, items: items.length, pages: pages.length };
}

function createThreePartPdf() {
  return createTextPdf(["Hola."], { imageByteCount: 2_000_000 });
}

const NO_DOCUMENTS = { parts: 0, items: 0, pages: 0 };

describe("importing a PDF", () => {
  test("creates a ready item with its pages, and removes the upload", async () => {
    const { learner, importFile } = await createDevice();

    const item = await importFile(await createTextPdf(["Hola.", "", "Adiós."], { title: "Faro" }));

    expect(item).toMatchObject({ kind: "pdf", title: "Faro", status: "ready", page_count: 3 });
    expect(await countServerDocuments(learner)).toEqual({ parts: 0, items: 1, pages: 3 });
  });

  test("returns a long file before its remaining pages are saved", async () => {
    const { learner, importFile } = await createDevice();

    const item = await importFile(await createTextPdf(createPageTexts(60)));

    expect(item).toMatchObject({ status: "processing", page_count: 60 });
    await expect
      .poll(() => learner.getRecords("libraryItems"), { timeout: 30_000 })
      .toMatchObject([{ status: "ready" }]);
    const pages = (await learner.getRecords("textPages")).sort((a, b) => a.page_no - b.page_no);
    expect(pages.map((page) => page.text)).toEqual(createPageTexts(60));
  });

  test("stores the word boundaries of Japanese pages", async () => {
    const { learner, importFile } = await createDevice();

    await importFile(await createTypesetPdf([typesetLines(["パンを食べた。"])]), { lang: "ja" });

    const [page] = await learner.getRecords("textPages");
    expect(page.tokens).toContain("食べる");
  });

  test("saves a scan as a failed item", async () => {
    const { learner, importFile } = await createDevice();

    const item = await importFile(await createScannedPdf());

    expect(item).toMatchObject({ status: "failed", failure_code: "pdf_no_text", file_key: null });
    expect(await countServerDocuments(learner)).toEqual({ parts: 0, items: 1, pages: 0 });
  });

  test("sends a part again after a dropped connection", async () => {
    const { api, importFile } = await createDevice();
    vi.spyOn(api, "call").mockRejectedValueOnce(new AppError("network_unavailable"));

    expect(await importFile(await createThreePartPdf())).toMatchObject({ status: "ready" });
  });

  test("leaves nothing after a cancellation during the upload", async () => {
    const { learner, importFile } = await createDevice();
    const controller = new AbortController();

    await importFile(await createThreePartPdf(), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(await countServerDocuments(learner)).toEqual(NO_DOCUMENTS);
  });

  test("leaves nothing after a cancellation during the extraction", async () => {
    const { learner, api, importFile } = await createDevice();
    const controller = new AbortController();
    const { stream } = api;
    api.stream = (...streamArguments) => {
      controller.abort();
      return stream(...streamArguments);
    };

    await importFile(await createTextPdf(["Hola."]), { signal: controller.signal });

    expect(await countServerDocuments(learner)).toEqual(NO_DOCUMENTS);
  });

  test("leaves no item after a lost connection, even if the cancellation is lost too", async () => {
    const { learner, api, store, importFile } = await createDevice();
    const { call } = api;
    api.stream = async (contract, input) => {
      await call(contract, input);
      api.call = () => new Promise(() => {});
      throw new AppError("network_unavailable");
    };
    await expect(importFile(await createTextPdf(["Hola."]))).rejects.toThrow("network_unavailable");

    await syncFully(store, (request) => call(syncContract, request));

    expect(store.getRecords("libraryItems")).toEqual([]);
    expect(await countServerDocuments(learner)).toEqual(NO_DOCUMENTS);
  });
});

describe("processPdf", () => {
  async function stageFile(api, bytes, item_id = randomUUID()) {
    await api.call(uploadPdfPartContract, { item_id, offset: 0, base64: bytes.toString("base64") });
    return { item_id, lang: "es", file_name: "libro.pdf", byte_count: bytes.length };
  }

  test.each([
    ["pdf_password", createLockedPdf, {}],
    ["pdf_too_many_pages", () => createTextPdf(createPageTexts(501)), {}],
    ["pdf_wrong_type", async () => Buffer.from("Hola."), {}],
    ["pdf_upload_incomplete", createScannedPdf, { byte_count: 2_000_000 }],
    ["pdf_too_large", createScannedPdf, { byte_count: MAX_PDF_BYTE_COUNT + 1 }],
  ])("leaves nothing after refusing a file with %s", async (code, createFile, overrides) => {
    const { learner, api } = await createDevice();
    const input = { ...(await stageFile(api, await createFile())), ...overrides };

    await expect(api.call(processPdfContract, input)).rejects.toMatchObject({ code });

    expect(await countServerDocuments(learner)).toEqual(NO_DOCUMENTS);
  });

  test("creates no item for an import that was cancelled first", async () => {
    const { learner, api } = await createDevice();
    const item_id = randomUUID();
    await api.call(cancelPdfImportContract, { item_id });
    const input = await stageFile(api, await createTextPdf(["Hola."]), item_id);

    await expect(api.call(processPdfContract, input)).rejects.toMatchObject({ code: "not_found" });

    expect(await countServerDocuments(learner)).toEqual(NO_DOCUMENTS);
  });

  test("does not find the upload of another learner", async () => {
    const [owner, other] = [await createDevice(), await createDevice()];
    const input = await stageFile(owner.api, await createTextPdf(["Hola."]));

    await expect(other.api.call(processPdfContract, input)).rejects.toMatchObject({
      code: "pdf_upload_incomplete",
    });
  });
});

describe("expirePdfImport", () => {
  test.each([
    ["fails an item that outlasted the timeout", { status: "processing", created_at: 0 }, "failed"],
    ["keeps an item that is still in time", { status: "processing" }, "processing"],
    ["keeps an item that has finished", { status: "ready", created_at: 0 }, "ready"],
  ])("%s", async (_name, fields, expectedStatus) => {
    const { learner, api } = await createDevice();
    const item_id = randomUUID();
    await learner.seed((transaction) =>
      createItem(transaction, { kind: "pdf", ...fields }, item_id),
    );

    await api.call(expirePdfImportContract, { item_id });

    expect(await learner.getRecords("libraryItems")).toMatchObject([{ status: expectedStatus }]);
  });
});
