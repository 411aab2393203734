import { useTranslation } from "react-i18next";

import { NotesIllustration } from "@/components/notes/NotesIllustration";
import { Screen } from "@/components/Screen";
import { Button } from "@/components/ui/Button";
import { QuestionMarkCircleIcon } from "@/components/ui/icons";
import { MessageView } from "@/components/ui/MessageView";
import { PageActions } from "@/components/ui/Page";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { returnToBoard } from "@/navigation/routes";

export function NoteNotFound() {
  const { t } = useTranslation();
  const footer = (
    <PageActions>
      <Button label={t("common.backToNotes")} onPress={returnToBoard} />
    </PageActions>
  );
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <MessageView
        illustration={<NotesIllustration icon={QuestionMarkCircleIcon} />}
        title={t("editor.notFound.title")}
        message={t("editor.notFound.message")}
      />
    </Screen>
  );
}
