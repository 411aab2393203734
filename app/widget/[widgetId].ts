export { WidgetConfigureScreen as default } from "@/screens/widgetConfigure/WidgetConfigureScreen";
