import { eraseDeletedRecords } from "@/store/notes/eraseDeletedRecords";
import type { AppThunk } from "@/store/types";

import { toastHidden, toastShown } from "./toastSlice";

export function applyToastUndo(): AppThunk {
  return (dispatch, getState) => {
    const undoAction = getState().toast.current?.undoAction;
    dispatch(toastHidden());
    if (undoAction) dispatch(undoAction);
  };
}

export function expireToast(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(toastHidden());
    return dispatch(eraseDeletedRecords());
  };
}

/** Shows `message` to the user and logs `error`. */
export function showFailureToast(message: string, error: unknown): AppThunk {
  return (dispatch) => {
    console.warn(error);
    dispatch(toastShown({ message }));
  };
}
