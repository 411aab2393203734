export { DraftPreviewScreen as default } from "@/screens/preview/DraftPreviewScreen";
