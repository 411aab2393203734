export { QuickCaptureScreen as default } from "@/screens/capture/QuickCaptureScreen";
