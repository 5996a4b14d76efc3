import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { Client } from "pg";

/** Starts a loopback TCP proxy to `databaseUrl`, which simulates an outage with PostgreSQL running. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new Client({ connectionString: databaseUrl });
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  let isAvailable = true;

  const server = createServer((socket) => {
    sockets.push(socket);
    if (isAvailable) pipeline(socket, connect(target), socket, () => socket.destroy());
    else socket.destroy();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.searchParams.set("host", "127.0.0.1");
  proxyUrl.searchParams.set("port", server.address().port);
  return {
    databaseUrl: proxyUrl.href,
    startOutage() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
    stop: () => server.close(),
  };
}
