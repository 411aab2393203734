import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { HaloIcon } from "@/components/ui/HaloIcon";
import { ArrowDownTrayIcon, ExclamationTriangleIcon } from "@/components/ui/icons";
import { MessageView } from "@/components/ui/MessageView";
import { Page, PageActions } from "@/components/ui/Page";
import { useAppDispatch } from "@/hooks/useAppStore";
import type { StorageFailure } from "@/storage/StorageError";
import { retryLoad } from "@/store/lifecycleThunks";

export function StorageErrorScreen({ failure: { reason, documentName } }: { failure: StorageFailure }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const document = t(`errors.documents.${documentName}`);

  return (
    <Page>
      <MessageView
        illustration={<HaloIcon icon={reason === "newerVersion" ? ArrowDownTrayIcon : ExclamationTriangleIcon} />}
        title={t(`errors.storage.${reason}.title`)}
        message={t(`errors.storage.${reason}.message`, { document })}
      />
      <PageActions>
        <Button label={t("common.tryAgain")} onPress={() => dispatch(retryLoad())} />
        {reason === "damaged" && (
          <Button
            variant="secondary"
            label={t("errors.storage.continueWithout", { document })}
            onPress={() => dispatch(retryLoad(documentName))}
          />
        )}
      </PageActions>
    </Page>
  );
}
