import { describe, expect } from "vitest";
import { MODULE_OUTPUT_DIRECTORIES, toCacheRef } from "@/platform/file-system";
import { SUBJECT_NAME, test } from "./subject";

const PDF = { fileName: "Müller & Co #12.pdf", bytes: Uint8Array.of(0x25, 0x50, 0x44, 0x46) };
const FILE = toCacheRef(`share-copies/${PDF.fileName}`);

test.beforeEach(({ subject }) => subject.fileSystem.writeFile(FILE, PDF.bytes));

describe("FileSharer", () => {
  test("the receiver gets the file's name, type and bytes", async ({ subject: { fileSharer, host } }) => {
    await fileSharer.shareFile(FILE, "application/pdf");
    expect(host.deliveredFiles).toEqual([{ ...PDF, channel: "share", mimeType: "application/pdf" }]);
  });

  test("a save is confirmed except on iOS", async ({ subject: { fileSharer, host } }) => {
    expect(await fileSharer.saveFile(FILE, "application/pdf")).toBe(SUBJECT_NAME !== "ios");
    expect(host.deliveredFiles).toMatchObject([PDF]);
  });

  test.runIf(SUBJECT_NAME === "android")("cancelling the directory picker is not an error", async ({ subject }) => {
    subject.phone.cancelledDialog = "directory";
    expect(await subject.fileSharer.saveFile(FILE, "application/pdf")).toBe(false);
  });
});

describe("MailComposer", () => {
  test("a mail has the subject and the attachment", async ({ subject: { host, mailComposer } }) => {
    await mailComposer.composeMail({ subject: "CL-12", attachment: FILE });
    expect(host.deliveredFiles).toMatchObject([{ ...PDF, channel: "mail", subject: "CL-12" }]);
  });

  test("it is unavailable without a mail account", async ({ subject: { controls, mailComposer } }) => {
    controls.setState({ hasMailAccount: false });
    expect(await mailComposer.isAvailable()).toBe(false);
  });
});

describe("Printer", () => {
  test("renderPdf writes the engine's output for the page size to the printer's cache directory", async ({
    subject,
  }) => {
    subject.host.printHtml = async (html, { width, height }) => new TextEncoder().encode(`${html} ${width}x${height}`);
    const file = await subject.printer.renderPdf("<p>Roof</p>", { width: 595, height: 842 });
    expect(file.path).toMatch(`${MODULE_OUTPUT_DIRECTORIES.printer}/`);
    expect(new TextDecoder().decode(await subject.fileSystem.readFile(file))).toBe("<p>Roof</p> 595x842");
  });

  test("the print dialog gets the file", async ({ subject: { host, printer } }) => {
    await printer.printPdf(FILE);
    expect(host.deliveredFiles).toMatchObject([{ ...PDF, channel: "print" }]);
  });

  test.runIf(SUBJECT_NAME !== "fake")("cancelling the print dialog is not an error", async ({ subject }) => {
    subject.phone.cancelledDialog = "print";
    await expect(subject.printer.printPdf(FILE)).resolves.toBeUndefined();
  });
});
