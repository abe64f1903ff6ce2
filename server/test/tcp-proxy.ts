import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { onTestFinished } from "vitest";

const POSTGRES_DEFAULT_PORT = 5432;

/** Forwards a loopback port to `targetUrl` until the current test finishes, so that the test can simulate an outage. */
export async function startTcpProxy(targetUrl) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let isOnline = true;

  const server = createServer((socket) => {
    if (!isOnline) {
      socket.destroy();
      return;
    }
    const upstream = connect(Number(target.port || POSTGRES_DEFAULT_PORT), target.hostname);
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function startOutage() {
    isOnline = false;
    sockets.forEach((socket) => socket.destroy());
  }

  function endOutage() {
    isOnline = true;
  }

  onTestFinished(() => {
    startOutage();
    server.close();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return { url: url.href, startOutage, endOutage };
}
