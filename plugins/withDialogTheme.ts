import { AndroidConfig, type ConfigPlugin, withAndroidColors, withAndroidStyles } from "expo/config-plugins";

const { Colors, Styles } = AndroidConfig;

type DialogColours = Record<"accent" | "background" | "panel", string>;

const APP_THEME = Styles.getAppThemeGroup();
const DATE_PICKER_STYLE = { name: "AppDatePicker", parent: "android:Widget.Material.DatePicker" };
const TIME_PICKER_STYLE = { name: "AppTimePicker", parent: "android:Widget.Material.TimePicker" };

const STYLE_ITEMS = [
  { parent: APP_THEME, name: "colorAccent", value: "@color/dialog_accent" },
  { parent: APP_THEME, name: "android:colorBackgroundFloating", value: "@color/dialog_background" },
  { parent: APP_THEME, name: "android:datePickerStyle", value: `@style/${DATE_PICKER_STYLE.name}` },
  { parent: APP_THEME, name: "android:timePickerStyle", value: `@style/${TIME_PICKER_STYLE.name}` },
  { parent: DATE_PICKER_STYLE, name: "android:headerBackground", value: "@color/dialog_panel" },
  { parent: TIME_PICKER_STYLE, name: "android:headerBackground", value: "@color/dialog_panel" },
  { parent: TIME_PICKER_STYLE, name: "android:numbersBackgroundColor", value: "@color/dialog_panel" },
];

/** Colours the system's date and time dialogs. The picker library's own plugin derives its styles from light themes only. */
const withDialogTheme: ConfigPlugin<DialogColours> = (config, colours) => {
  const configWithColours = withAndroidColors(config, (modConfig) => {
    for (const [role, value] of Object.entries(colours)) {
      modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name: `dialog_${role}`, value });
    }
    return modConfig;
  });

  return withAndroidStyles(configWithColours, (modConfig) => {
    for (const item of STYLE_ITEMS) {
      modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, { ...item, add: true });
    }
    return modConfig;
  });
};

export default withDialogTheme;
