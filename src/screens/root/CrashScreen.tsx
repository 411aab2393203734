import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";

import { NotesIllustration } from "@/components/notes/NotesIllustration";
import { Button } from "@/components/ui/Button";
import { ExclamationTriangleIcon } from "@/components/ui/icons";
import { MessageView } from "@/components/ui/MessageView";
import { Page, PageActions } from "@/components/ui/Page";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Page>
      <MessageView
        illustration={<NotesIllustration icon={ExclamationTriangleIcon} />}
        title={t("errors.crash.title")}
        message={t("errors.crash.message")}
      />
      <PageActions>
        <Button label={t("common.tryAgain")} onPress={retry} />
      </PageActions>
    </Page>
  );
}
