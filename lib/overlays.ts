import { uniqueId } from "lodash-es";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AppError } from "@/models/app-error";
import type { Feature } from "@/services/tiers/feature-tiers";
import type { JobProgress } from "@/utils/job";
import type { IconName } from "./icon-name";

export interface DialogRequest<Value extends string> {
  title: string;
  message?: string;
  details?: { title: string; subtitle?: string }[];
  choices?: { value: Value; label: string; variant?: "primary" | "secondary" | "destructive" }[];
  /** Defaults to Cancel, or to OK when there are no choices. */
  dismissLabel?: string;
}

export interface PromptRequest {
  title: string;
  label: string;
  initialValue?: string;
  submitLabel: string;
  maxLength?: number;
  inputMode?: "numeric";
  validate: (value: string) => AppError | null;
}

export interface MenuItem {
  label: string;
  icon: IconName;
  /** Shows the lock badge while the feature is locked. */
  feature?: Feature;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface JobRequest {
  title: string;
  progressStore: StoreApi<JobProgress>;
  onCancel: () => void;
}

export type Overlay =
  | { kind: "dialog"; request: DialogRequest<string>; close: (value?: string) => void }
  | { kind: "prompt"; request: PromptRequest; close: (value?: string) => void }
  | { kind: "menu"; title: string; items: MenuItem[]; close: () => void }
  | { kind: "sheet"; content: ReactNode; close: () => void }
  | { kind: "job"; request: JobRequest };

/** The open overlays, the topmost last. They are plain views, so a system sheet can open above them. */
export const overlayStore = createStore<(Overlay & { id: string })[]>(() => []);

/** Returns the function that removes the overlay. */
export function addOverlay(overlay: Overlay): () => void {
  const id = uniqueId();
  Keyboard.dismiss();
  overlayStore.setState((overlays) => [...overlays, { ...overlay, id }], true);
  return () => overlayStore.setState((overlays) => overlays.filter((other) => other.id !== id), true);
}

/** Resolves to undefined if the user dismisses the overlay. */
function showOverlay<Result>(
  createOverlay: (close: (result?: Result) => void) => Overlay,
): Promise<Result | undefined> {
  return new Promise((resolve) => {
    const removeOverlay = addOverlay(
      createOverlay((result) => {
        removeOverlay();
        resolve(result);
      }),
    );
  });
}

export async function showDialog<Value extends string>(request: DialogRequest<Value>): Promise<Value | undefined> {
  const value = await showOverlay<string>((close) => ({ kind: "dialog", request, close }));
  return request.choices?.find((choice) => choice.value === value)?.value;
}

export async function confirmAction({
  confirmLabel,
  isDestructive,
  ...request
}: Omit<DialogRequest<never>, "choices"> & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const value = await showDialog({
    ...request,
    choices: [{ value: "confirm", label: confirmLabel, variant: isDestructive ? "destructive" : "primary" }],
  });
  return value === "confirm";
}

export function promptForText(request: PromptRequest): Promise<string | undefined> {
  return showOverlay((close) => ({ kind: "prompt", request, close }));
}

export function showMenu(title: string, items: (MenuItem | false)[]): void {
  void showOverlay((close) => ({ kind: "menu", title, items: items.filter((item) => item !== false), close }));
}

export function showSheet<Result>(
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  return showOverlay((close) => ({ kind: "sheet", content: render(close), close }));
}

/** A running job keeps its overlay. */
export function dismissOverlays(): void {
  for (const overlay of overlayStore.getState()) {
    if (overlay.kind !== "job") {
      overlay.close();
    }
  }
}
