import { readFile } from "node:fs/promises";
import { expect, type Locator, type Page } from "@playwright/test";
import type { ControlState } from "@/dev/fakes/controls";
import { createTierControls } from "@/dev/fakes/fake-billing";
import type { Tier } from "@/models/entitlement";

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

type LaunchOptions = Partial<ControlState> & { tier?: Tier };

/** Drives the app through its screens. Roles exclude the screens that are hidden behind the current one. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole("heading", { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getPhotoTiles(): Locator {
    return this.page.getByTestId("photo-tile").filter({ visible: true });
  }

  async pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole("tab", { name, exact: true }).click();
  }

  /** Opens a fresh installation. */
  async installApp({ tier = "free", ...controls }: LaunchOptions = {}): Promise<void> {
    const json = JSON.stringify({ isPanelButtonVisible: false, ...createTierControls(tier), ...controls });
    await this.page.addInitScript(
      (value) => localStorage.setItem("dev-controls", localStorage.getItem("dev-controls") ?? value),
      json,
    );
    await this.page.goto("/");
  }

  /** Opens a fresh installation and completes the onboarding. */
  async launchApp(options: LaunchOptions = {}): Promise<void> {
    await this.installApp(options);
    await this.pressButtons("Continue", "Get started");
    await expect(this.getHeading("Folders")).toBeVisible();
  }

  /** Lets the pending writes finish, then starts the app again at `path`. */
  async relaunchApp(path = "/"): Promise<void> {
    await this.page.evaluate(() => shotDocket.stores.database.flushChanges());
    await this.page.goto(path);
    await this.page.waitForFunction(() => globalThis.shotDocket);
  }

  async setControls(changes: Partial<ControlState>): Promise<void> {
    await this.page.evaluate((state) => shotDocket.controls.setState(state), changes);
  }

  /** Starts on Folders and ends in the new folder. */
  async createFolder(name: string, files: string[] | NamedFile[] = []): Promise<void> {
    await this.pressButtons("New folder");
    await this.getField("Folder name").fill(name);
    await this.pressButtons("Create");
    if (files.length > 0) {
      await this.pressButtons("Import");
      await this.pickFiles(files);
      await expect(this.getButton("Select")).toBeVisible({ timeout: 300_000 });
    }
  }

  /** Answers the system picker with file paths or with in-memory files. */
  async pickFiles(files: string[] | NamedFile[]): Promise<void> {
    const pendingChooser = this.page.waitForEvent("filechooser");
    await this.pressButtons("Choose files from disk");
    const paths = files.filter((file) => typeof file === "string");
    const payloads = files
      .filter((file) => typeof file !== "string")
      .map(({ name, bytes }) => ({ name, mimeType: "application/octet-stream", buffer: Buffer.from(bytes) }));
    await (await pendingChooser).setFiles(paths.length > 0 ? paths : payloads);
  }

  async selectPhotos(...names: string[]): Promise<void> {
    await this.pressButtons("Select");
    for (const name of names) {
      await this.page.getByRole("checkbox", { name, exact: true }).click();
    }
  }

  /** Takes the file from the system's share, mail or print sheet, and closes the sheet. */
  async receiveFile(): Promise<NamedFile> {
    const sheet = this.page.getByRole("dialog", { name: /^System \w+ sheet$/ });
    await expect(sheet).toBeVisible({ timeout: 300_000 });
    const pendingDownload = this.page.waitForEvent("download");
    await this.pressButtons("Download");
    const download = await pendingDownload;
    await sheet.getByRole("button").first().click();
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
