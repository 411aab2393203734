import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { MessageView } from "@/components/ui/MessageView";
import { PageActions } from "@/components/ui/Page";
import { colours, spacing } from "@/theme";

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
        <AppText variant="caption" colour={colours.textSecondary} isCentred style={styles.hint}>
          {hint}
        </AppText>
        <Button label={actionLabel} onPress={onAction} />
      </PageActions>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginVertical: spacing.xs },
});
