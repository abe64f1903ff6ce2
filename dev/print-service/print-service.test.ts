import { once } from "node:events";
import { createServer } from "node:http";
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from "vitest";
import { readPdf } from "@/test/pdf-reader";
import { startPrintService } from "./print-service";

/** Port 0 for the service, which listens on the port after the app's. */
const APP_PORT = -1;
const APP_ORIGIN = `http://localhost:${APP_PORT}`;

let service;

beforeAll(async () => {
  service = await startPrintService(APP_PORT);
});
afterAll(() => service.close());

function requestPdf(html, headers = { origin: APP_ORIGIN }) {
  return service.inject({
    method: "POST",
    url: "/print?width=595&height=842",
    headers: { "content-type": "text/plain", ...headers },
    body: html,
  });
}

it("listens on loopback only", () => {
  expect(service.addresses().map(({ address }) => address)).toEqual(["127.0.0.1"]);
});

it.each([{}, { origin: "http://localhost:3000" }])("rejects a request with the headers %o", async (headers) => {
  expect((await requestPdf("<p>Roof</p>", headers)).statusCode).toBe(403);
});

it("does not run scripts", async () => {
  const response = await requestPdf("<p>before</p><script>document.body.textContent = 'after'</script>");

  const { pages } = await readPdf(response.rawPayload);
  expect(pages[0].text.trim()).toBe("before");
});

it("does not load network resources", async () => {
  const handleRequest = vi.fn((_request, response) => response.end());
  const imageServer = createServer(handleRequest).listen(0, "127.0.0.1");
  onTestFinished(() => void imageServer.close());
  await once(imageServer, "listening");

  const response = await requestPdf(`<img src="http://127.0.0.1:${imageServer.address().port}/pixel.png">`);

  expect(response.statusCode).toBe(200);
  expect(handleRequest).not.toHaveBeenCalled();
});
