import { SMTPServer } from "smtp-server";

export const REJECTED_RECIPIENT = "rejected@example.com";

/** A loopback SMTP server that keeps what it receives. Port 0 takes any free port. */
export async function startSmtpServer(port) {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === REJECTED_RECIPIENT ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, callback) {
      const source = Buffer.concat(await stream.toArray()).toString();
      mails.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, source });
      callback();
    },
  });
  await new Promise((resolve) => server.listen(port, "127.0.0.1", resolve));

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mails,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
