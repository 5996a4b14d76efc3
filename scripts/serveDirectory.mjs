import { once } from "node:events";
import http from "node:http";
import sirv from "sirv";

/** Serves a web export on a free loopback port until the process exits. Resolves to its URL. */
export async function serveDirectory(directory) {
  const server = http.createServer(sirv(directory, { single: true, maxAge: 3600 }));
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  return `http://127.0.0.1:${server.address().port}`;
}
