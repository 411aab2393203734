export { VoiceRecorderScreen as default } from "@/screens/voice/VoiceRecorderScreen";
