import { once } from "node:events";
import net, { type AddressInfo } from "node:net";
import { pipeline } from "node:stream";
import { onTestFinished } from "vitest";

/** A second address for a database, which a test can unplug without disturbing PostgreSQL's other users. */
export async function createDatabaseCable(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<net.Socket>();
  let isPlugged = true;

  const relay = net.createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, net.connect(Number(port) || 5432, hostname), socket, () => sockets.delete(socket));
    if (!isPlugged) socket.destroy();
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void relay.close());

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url: url.href,
    unplug() {
      isPlugged = false;
      for (const socket of sockets) socket.destroy();
    },
    plugIn() {
      isPlugged = true;
    },
  };
}
