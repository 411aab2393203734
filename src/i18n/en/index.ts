import { backup } from "./backup";
import { board } from "./board";
import { capture } from "./capture";
import { common } from "./common";
import { editor } from "./editor";
import { errors } from "./errors";
import { notifications } from "./notifications";
import { reminders } from "./reminders";
import { search } from "./search";
import { settings } from "./settings";
import { time } from "./time";
import { toasts } from "./toasts";
import { voice } from "./voice";
import { widgets } from "./widgets";

export const en = {
  backup,
  board,
  capture,
  common,
  editor,
  errors,
  notifications,
  reminders,
  search,
  settings,
  time,
  toasts,
  voice,
  widgets,
};
