export { ExactAlarmsScreen as default } from "@/screens/exactAlarms/ExactAlarmsScreen";
