import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { showFailureToast } from "@/store/toast/toastThunks";

export function useAdPrivacyOptions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { adSlot } = useServices();
  const [isPrivacyOptionsRequired, setIsPrivacyOptionsRequired] = useState(false);

  useEffect(() => {
    void adSlot.isPrivacyOptionsRequired().then(setIsPrivacyOptionsRequired);
  }, [adSlot]);

  function showPrivacyOptions(): void {
    adSlot
      .showPrivacyOptions()
      .catch((error: unknown) => dispatch(showFailureToast(t("settings.adPrivacyOptionsFailed"), error)));
  }

  return { isPrivacyOptionsRequired, showPrivacyOptions };
}
