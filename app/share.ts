export { SharePreviewScreen as default } from "@/screens/preview/SharePreviewScreen";
