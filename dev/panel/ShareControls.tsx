import { useState } from "react";

import type { PreviewServices } from "~/dev/createPreviewServices";

import { ButtonRow, PanelSection } from "./controls";
import { useFakeState } from "./useFakeState";

export function ShareControls({ launch }: PreviewServices) {
  const { returnCount } = useFakeState(launch);
  const [subject, setSubject] = useState("");
  const [text, setText] = useState("");

  return (
    <PanelSection title="Another app">
      <input
        aria-label="Shared subject"
        placeholder="Subject"
        value={subject}
        onChange={(event) => setSubject(event.target.value)}
      />
      <textarea
        aria-label="Shared text"
        placeholder="Text to share"
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <ButtonRow actions={{ "Share to Stickler": () => launch.sendRequest({ type: "share", text, subject }) }} />
      {returnCount > 0 && <p>Returns to the calling app: {returnCount}</p>}
    </PanelSection>
  );
}
