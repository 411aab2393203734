export { AlarmSoundScreen as default } from "@/screens/settings/AlarmSoundScreen";
