import { router, useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoGrid, type PhotoGridRef } from "@/components/photos/photo-grid";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionLabel } from "@/components/ui/section";
import { TabScreen, useTabBarLayout } from "@/components/ui/tab-screen";
import { TextField } from "@/components/ui/text-field";
import { useFolders } from "@/hooks/use-folders";
import { usePhotos } from "@/hooks/use-photos";
import { buildSearchIndex, prepareSearchIndex, searchPhotos } from "@/services/search/photo-search";
import { runInBackground } from "@/utils/run-in-background";

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { contentInset } = useTabBarLayout();
  const [query, setQuery] = useState("");
  const hasQuery = query.trim() !== "";
  const folders = useFolders();
  const photos = usePhotos();
  const results = hasQuery ? searchPhotos(buildSearchIndex(photos), folders, query) : [];
  const isFocused = useIsFocused();
  const gridRef = useRef<PhotoGridRef>(null);

  useEffect(() => {
    if (isFocused) {
      runInBackground("prepareSearchIndex", prepareSearchIndex(photos));
    }
  }, [isFocused, photos]);

  function changeQuery(text: string): void {
    gridRef.current?.scrollToTop();
    setQuery(text);
  }

  return (
    <TabScreen title={t("search.title")} subtitle={t("search.subtitle")}>
      <View className="gap-3 px-4 pb-2">
        <TextField
          isLabelHidden
          role="searchbox"
          label={t("search.title")}
          placeholder={t("search.placeholder")}
          value={query}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          onChangeText={changeQuery}
        />
        {results.length > 0 && <SectionLabel text={t("common.photoCount", { count: results.length })} />}
      </View>
      <PhotoGrid
        ref={gridRef}
        photos={results}
        bottomInset={contentInset}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={hasQuery ? t("search.noMatches") : t("search.prompt")}
            message={t("search.hint")}
          />
        }
        onPress={(photo) => router.navigate(`/photo/${photo.id}`)}
      />
    </TabScreen>
  );
}
