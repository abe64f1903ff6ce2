import { PDFDocument } from "@cantoo/pdf-lib";
import { render, screen, waitFor } from "@testing-library/react-native";
import { createControls } from "@/dev/fakes/controls";
import { createFakeBilling, createTierControls } from "@/dev/fakes/fake-billing";
import { phoneAdapters, phoneViews } from "@/platform/phone/phone-platform";
import { registerApp } from "@/root";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { phone, readFileUri } from "@/test/expo-fakes/phone";
import { createTranslator } from "@/test/translations";
import {
  emitLayout,
  fillField,
  findHeading,
  getRootComponent,
  pressButtons,
  pressElement,
  printWithChromium,
} from "./phone-driver";

const t = createTranslator();

/** Starts on the first screen of a fresh installation and ends in the folder "Roof A". */
async function shootTwoPhotos() {
  await pressButtons(t("common.continue"), t("onboarding.finish"), t("sessions.start"));
  await fillField(t("folders.name"), "Roof A");
  await pressButtons(t("sessions.openCamera"));
  await findHeading("Roof A");
  emitLayout();
  await pressButtons(t("camera.shutter"), t("camera.shutter"));
  await waitFor(() => expect(phone.assets.size).toBe(2));
  await pressButtons(t("sessions.end"));
  await screen.findByText("Roof A_001");
}

/** Presses a row or a button, awaits the screen titled `title`, and leaves it. */
async function visitScreen(buttonName, title, exitName = t("common.back")) {
  await pressButtons(buttonName);
  await findHeading(title);
  emitLayout();
  await pressButtons(exitName);
}

describe("the release entry", () => {
  const Root = getRootComponent(() => require("@/main"));

  beforeEach(async () => {
    render(<Root />);
    await shootTwoPhotos();
  });

  test("saves a capture to the library with its name and position", () => {
    const [asset] = phone.assets.values();
    expect(asset.fileName).toBe("Roof A_001.jpg");
    expect(readImageMetadata(readFileUri(asset.uri))).toMatchObject({ lat: -33.45, lon: -70.66 });
  });

  test("stops watching the position when the camera closes", () => {
    expect(phone.positionListeners.size).toBe(0);
  });

  test("shows a paywall that says purchases are unavailable", async () => {
    await pressButtons(t("reports.report"));
    expect(await screen.findByText(t("paywall.outcomes.unavailable"))).toBeOnTheScreen();
  });

  test("renders each tab and the settings screens", async () => {
    await pressButtons(t("common.back"));
    for (const tab of ["search", "reports", "cleanup"]) {
      await pressElement("tab", t(`${tab}.title`));
      await findHeading(t(`${tab}.title`));
    }
    for (const tab of ["duplicates", "bursts", "storage"]) {
      await pressElement("tab", t(`cleanup.tabs.${tab}`));
    }
    await screen.findByText("Roof A");
    await pressElement("tab", t("settings.title"));
    for (const title of [t("business.title"), t("settings.language"), t("legal.privacy.title")]) {
      await visitScreen(title, title);
    }
    expect(await findHeading(t("settings.title"))).toBeOnTheScreen();
  });
});

describe("the phone adapters with a Pro subscription", () => {
  const billing = createFakeBilling(createControls(createTierControls("pro")));
  const Root = getRootComponent(() =>
    registerApp(async () => ({
      platform: { ...phoneAdapters, billing, stampService: null },
      views: { ...phoneViews, AdSlot: null },
    })),
  );

  beforeEach(async () => {
    render(<Root />);
    await shootTwoPhotos();
  });

  test("generate and share a report after each builder screen", async () => {
    phone.host.printHtml = printWithChromium;
    await pressButtons(t("reports.report"));
    await fillField(t("builder.reference"), "CL-12");
    for (const title of [t("builder.options"), t("builder.choosePhotos"), t("builder.reorder")]) {
      await visitScreen(title, title);
    }
    await visitScreen(t("builder.markUpPhoto", { photoNumber: "CL-12-1" }), t("markup.title"));
    await pressButtons(t("builder.jobDetails"), t("pdf.jobDate"), t("common.done"), t("builder.generate"));
    await waitFor(() => expect(phone.host.deliveredFiles).toMatchObject([{ mimeType: "application/pdf" }]));
    expect((await PDFDocument.load(phone.host.deliveredFiles[0].bytes)).getPageCount()).toBe(1);
  });

  test("move a photo from the library into the vault", async () => {
    const enterPin = () => pressButtons("2", "4", "6", "8", t("vault.submitPin"));
    await pressButtons("Roof A_001");
    await findHeading("Roof A_001");
    emitLayout();
    await visitScreen(t("common.edit"), t("photos.editDetails"));
    await pressButtons(t("vault.moveIn"));
    await enterPin();
    await enterPin();
    await findHeading(t("vault.moveInTitle", { count: 1 }));
    await pressButtons(t("vault.moveIn"), t("common.ok"), t("common.back"), t("features.vault.name"));
    await enterPin();
    expect(await screen.findByText("Roof A_001")).toBeOnTheScreen();
    expect([...phone.assets.values()]).toMatchObject([{ fileName: "Roof A_002.jpg" }]);
  });

  test("render the batch screens", async () => {
    for (const title of [t("features.batchRename.name"), t("features.watermark.name")]) {
      await pressButtons(t("common.more"));
      await visitScreen(title, title);
    }
    expect(await findHeading("Roof A")).toBeOnTheScreen();
  });
});
