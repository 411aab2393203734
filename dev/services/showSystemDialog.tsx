import type { ReactNode } from "react";
import { flushSync } from "react-dom";
import { createRoot } from "react-dom/client";

/** Shows a dialog that stands for an Android one. Resolves to its form's values, or to null when it is cancelled. */
export function showSystemDialog(title: string, content: ReactNode): Promise<FormData | null> {
  const dialog = document.body.appendChild(document.createElement("dialog"));
  const root = createRoot(dialog);
  let formData: FormData | null = null;

  flushSync(() =>
    root.render(
      <form method="dialog" onSubmit={(event) => (formData = new FormData(event.currentTarget))}>
        <h2>{title}</h2>
        {content}
        <footer>
          <button type="button" onClick={() => dialog.close()}>
            Cancel
          </button>
          <button>OK</button>
        </footer>
      </form>,
    ),
  );
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      root.unmount();
      dialog.remove();
      resolve(formData);
    };
  });
}
