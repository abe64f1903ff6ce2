import { text } from "node:stream/consumers";
import { launchChromiumPrinter } from "@/dev/print-service/chromium-printer";
import { runScript } from "@/dev/scripts/run-script";

// Reads `{ html, pageSize }` from standard input and writes the PDF. Playwright needs Node's own globals.
runScript(async () => {
  const { html, pageSize } = JSON.parse(await text(process.stdin));
  const printer = await launchChromiumPrinter();
  process.stdout.write(await printer.printHtml(html, pageSize));
  await printer.close();
});
