import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { MessageView } from "@/components/ui/MessageView";
import { ActionHint, PageActions } from "@/components/ui/Page";

interface MessageStepProps {
  illustration: ReactNode;
  title: string;
  message: string;
  hint: string;
  actionLabel: string;
  onAction: () => void;
}

/** An introduction or a failure, with the one button that starts the task. */
export function MessageStep({ hint, actionLabel, onAction, ...messageProps }: MessageStepProps) {
  return (
    <>
      <MessageView {...messageProps} />
      <PageActions>
        <ActionHint text={hint} />
        <Button label={actionLabel} onPress={onAction} />
      </PageActions>
    </>
  );
}
