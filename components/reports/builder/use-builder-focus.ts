import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard } from "react-native";
import { useServices, useStores } from "@/lib/app-context";

interface FocusState {
  /** The photo whose caption is being typed. */
  activePhotoId: string | null;
  /** Zero unless a field of the form above the photos has the focus. */
  formFieldBottom: number;
}

interface BuilderFocus extends FocusState {
  activateCaption: (photoId: string) => void;
  activateFormField: (fieldBottom: number) => void;
  stopEditing: () => void;
}

const NO_FOCUS: FocusState = { activePhotoId: null, formFieldBottom: 0 };

export function useBuilderFocus(reportId: string): BuilderFocus {
  const { reportDraftService } = useServices();
  const { reportStore } = useStores();
  const [focus, setFocus] = useState(NO_FOCUS);
  const { activePhotoId } = focus;
  const isEditing = focus !== NO_FOCUS;

  function stopEditing(): void {
    setFocus(NO_FOCUS);
    Keyboard.dismiss();
  }

  // Android's back button hides the keyboard but leaves the field focused.
  const handleKeyboardHide = useEffectEvent(stopEditing);
  useEffect(() => {
    if (isEditing) {
      const subscription = Keyboard.addListener("keyboardDidHide", () => handleKeyboardHide());
      return () => subscription.remove();
    }
  }, [isEditing]);

  // An edited caption becomes a recent phrase when the user leaves it.
  useEffect(() => {
    if (activePhotoId) {
      return () =>
        reportDraftService.addRecentPhrase(reportStore.getRecord(reportId)?.entries[activePhotoId]?.caption ?? "");
    }
  }, [activePhotoId, reportDraftService, reportId, reportStore]);

  return {
    ...focus,
    stopEditing,
    activateCaption: (photoId) => setFocus({ ...NO_FOCUS, activePhotoId: photoId }),
    activateFormField: (formFieldBottom) => setFocus({ ...NO_FOCUS, formFieldBottom }),
  };
}
