import { useLocalSearchParams } from "expo-router";
import { difference, isEqual, pick } from "lodash-es";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { Button } from "@/components/ui/button";
import { FormScrollView } from "@/components/ui/form-scroll-view";
import { StackScreen } from "@/components/ui/stack-screen";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/use-action";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useFeatureGate } from "@/hooks/use-feature-gate";
import { useServices, useStores } from "@/lib/app-context";
import { type Photo, PHOTO_TEXT_LIMITS } from "@/models/photo";
import { PHOTO_NAME_MAX_LENGTH } from "@/services/naming/photo-names";
import { appendTags, validatePhotoDetails } from "@/services/photos/photo-details";
import { PHOTO_TEXT_FIELDS } from "./photo-facts";
import { TagEditor, type TagInput } from "./tag-editor";

function PhotoForm({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const { photoService } = useServices();
  const runWithFeature = useFeatureGate();
  const savedTexts = pick(photo, "displayName", ...PHOTO_TEXT_FIELDS);
  const [texts, setTexts] = useState(savedTexts);
  const [tagInput, setTagInput] = useState<TagInput>({ tags: photo.tags, typedText: "" });
  const details = { ...texts, tags: appendTags(tagInput.tags, tagInput.typedText) };
  const hasNewTags = difference(details.tags, photo.tags).length > 0;
  const errors = validatePhotoDetails(details);
  const leaveScreen = useDiscardGuard(!isEqual(details, { ...savedTexts, tags: photo.tags }));
  const saveDetails = useAction(() => {
    photoService.updateDetails(photo.id, details);
    leaveScreen();
  });

  return (
    <StackScreen
      title={t("photos.editDetails")}
      footer={
        <Button
          label={t("common.save")}
          disabled={Object.values(errors).some(Boolean)}
          onPress={() => (hasNewTags ? runWithFeature("tags", saveDetails.run) : saveDetails.run())}
        />
      }
    >
      <FormScrollView>
        <TextField
          label={t("common.name")}
          value={texts.displayName}
          limit={{ maxLength: PHOTO_NAME_MAX_LENGTH }}
          error={errors.displayName}
          onChangeText={(displayName) => setTexts({ ...texts, displayName })}
        />
        {PHOTO_TEXT_FIELDS.map((field) => (
          <TextField
            key={field}
            multiline
            label={t(`photos.fields.${field}`)}
            value={texts[field]}
            limit={{ maxLength: PHOTO_TEXT_LIMITS[field] }}
            onChangeText={(text) => setTexts({ ...texts, [field]: text })}
          />
        ))}
        <TagEditor value={tagInput} error={errors.tags} onChange={setTagInput} />
      </FormScrollView>
    </StackScreen>
  );
}

export function EditPhotoScreen(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const photo = useStore(useStores().photoStore, (photos) => photos.get(photoId));
  return photo ? <PhotoForm photo={photo} /> : <NotFoundScreen />;
}
