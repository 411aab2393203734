import { router, useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { NotesIllustration } from "@/components/notes/NotesIllustration";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/search/SearchField";
import { SearchResults } from "@/components/search/SearchResults";
import { Button } from "@/components/ui/Button";
import { PlusIcon, SquaresPlusIcon } from "@/components/ui/icons";
import { MessageView } from "@/components/ui/MessageView";
import { PageActions } from "@/components/ui/Page";
import { HeaderBar, ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { BoardRedirect } from "@/navigation/BoardRedirect";
import { navigateBack } from "@/navigation/routes";
import { selectNoteIds } from "@/store/notes/noteSelectors";
import { widgetBound } from "@/store/widgets/widgetBindingsSlice";

/** A positive number that fits a Kotlin `Int`. */
const WIDGET_ID_PATTERN = /^[1-9]\d{0,8}$/;

export function WidgetConfigureScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { launch } = useServices();
  const { widgetId } = useLocalSearchParams<{ widgetId: string }>();
  const hasNotes = useAppSelector((state) => selectNoteIds(state).length > 0);
  const [query, setQuery] = useState("");

  const bindNote = useCallback(
    (noteId: string) => {
      dispatch(widgetBound({ widgetId: Number(widgetId), noteId }));
      navigateBack();
      launch.returnToCaller();
    },
    [dispatch, launch, widgetId],
  );

  if (!WIDGET_ID_PATTERN.test(widgetId)) return <BoardRedirect />;

  const footer = (
    <PageActions>
      <Button
        variant={hasNotes ? "secondary" : "primary"}
        icon={PlusIcon}
        label={t("board.newNote")}
        onPress={() => router.navigate("/capture")}
      />
    </PageActions>
  );
  return (
    <Screen avoidsKeyboard header={<ScreenHeader navigationType="close" title={t("widgets.configureTitle")} />} footer={footer}>
      {hasNotes ? (
        <>
          <HeaderBar>
            <SearchField query={query} onChangeQuery={setQuery} />
          </HeaderBar>
          <SearchResults query={query} onNotePress={bindNote} />
        </>
      ) : (
        <MessageView
          illustration={<NotesIllustration icon={SquaresPlusIcon} />}
          title={t("widgets.configureEmpty.title")}
          message={t("widgets.configureEmpty.message")}
        />
      )}
    </Screen>
  );
}
