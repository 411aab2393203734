import { BellAlertIcon, BellIcon, type IconComponent } from "@/components/ui/icons";
import type { ReminderStrength } from "@/domain/reminders/reminder";

export const STRENGTH_ICONS: Record<ReminderStrength, IconComponent> = { standard: BellIcon, alarm: BellAlertIcon };
