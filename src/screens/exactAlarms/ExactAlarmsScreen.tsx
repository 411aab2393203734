import { ExactAlarmExplainer } from "@/components/reminders/ExactAlarmExplainer";
import { navigateBack } from "@/navigation/routes";

export function ExactAlarmsScreen() {
  return <ExactAlarmExplainer onBack={navigateBack} onFinish={navigateBack} />;
}
