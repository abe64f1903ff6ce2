/** The print service listens on the port after the app's. */
export function getPrintServiceUrl(path: string): string {
  return `http://127.0.0.1:${Number(location.port) + 1}${path}`;
}

export async function fetchFromPrintService(path: string, body?: Uint8Array): Promise<Uint8Array> {
  const init = body && { method: "POST", body: toBlob(body, "text/plain") };
  const response = await fetch(getPrintServiceUrl(path), init);
  if (!response.ok) {
    throw new Error(`The print service answered ${path} with status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

export function toBlob(bytes: Uint8Array, type?: string): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>], { type });
}
