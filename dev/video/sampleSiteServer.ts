import { createServer, type Server } from "node:http";

export function startSampleSite(port: number, host: string): Server {
  return createServer().listen(port, host);
}
