import { noop } from "lodash-es";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MenuRows } from "@/components/overlays/menu-rows";
import { Pill } from "@/components/ui/pill";
import { TextField } from "@/components/ui/text-field";
import { useFeatureGate } from "@/hooks/use-feature-gate";
import { useHasFeature } from "@/hooks/use-plan";
import type { AppError } from "@/models/app-error";
import { appendTags } from "@/services/photos/photo-details";

export interface TagInput {
  tags: string[];
  /** Typed but not yet added. Saving adds it too. */
  typedText: string;
}

/** Existing tags can be removed on every tier. Only adding one is gated. */
export function TagEditor({
  value,
  error,
  onChange,
}: {
  value: TagInput;
  error: AppError | null;
  onChange: (value: TagInput) => void;
}): ReactNode {
  const { t } = useTranslation();
  const canAddTags = useHasFeature("tags");
  const runWithFeature = useFeatureGate();
  // If the tier ends during an edit, the field disappears. Its text becomes tags, which can be removed.
  const { tags, typedText } = canAddTags ? value : { tags: appendTags(value.tags, value.typedText), typedText: "" };
  return (
    <View className="gap-1">
      {canAddTags ? (
        <TextField
          label={t("photos.addTags")}
          placeholder={t("photos.tagsHint")}
          value={typedText}
          error={error}
          autoCapitalize="none"
          submitBehavior="submit"
          onChangeText={(text) => onChange({ tags, typedText: text })}
          onSubmitEditing={() => onChange({ tags: appendTags(tags, typedText), typedText: "" })}
        />
      ) : (
        <MenuRows
          items={[
            {
              label: t("photos.addTags"),
              icon: "pricetag-outline",
              feature: "tags",
              onPress: () => runWithFeature("tags", noop),
            },
          ]}
        />
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {tags.map((tag) => (
          <Pill
            key={tag}
            icon="close"
            label={tag}
            aria-label={t("photos.removeTag", { tag })}
            onPress={() => onChange({ tags: tags.filter((other) => other !== tag), typedText })}
          />
        ))}
      </View>
    </View>
  );
}
