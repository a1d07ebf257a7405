import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createSmtpMailer } from "@/functions/account/smtpMailer";
import { REJECTED_RECIPIENT, startSmtpServer } from "@/test/doubles/smtpServer";

const logger = vi.hoisted(() => ({ error: vi.fn() }));
vi.mock("firebase-functions/logger", () => logger);

const MAIL = { to: "ana@example.com", subject: "Your code", text: "It is 123456" };

let server;

beforeEach(async () => {
  server = await startSmtpServer(0);
  vi.stubEnv("SMTP_URL", server.url);
  vi.stubEnv("MAIL_FROM", "Verbena <no-reply@verbena.test>");
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await server.close();
});

test("delivers from MAIL_FROM through SMTP_URL", async () => {
  await createSmtpMailer().send(MAIL);

  expect(server.mails).toEqual([
    { from: "no-reply@verbena.test", to: MAIL.to, source: expect.stringContaining(MAIL.text) },
  ]);
});

test.each(["SMTP_URL", "MAIL_FROM"])("names the missing setting %s", async (name) => {
  vi.stubEnv(name, "");

  await expect(createSmtpMailer().send(MAIL)).rejects.toMatchObject({
    code: "setting_missing",
    params: { name },
  });
});

test("reports a refusal without logging the address or the text", async () => {
  const delivery = createSmtpMailer().send({ ...MAIL, to: REJECTED_RECIPIENT });

  await expect(delivery).rejects.toMatchObject({ code: "mail_failed" });
  expect(logger.error).toHaveBeenCalledOnce();
  expect(JSON.stringify(logger.error.mock.calls)).not.toMatch(/@example\.com|123456/);
});
