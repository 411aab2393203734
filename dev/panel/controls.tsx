import type { ReactNode } from "react";

export function PanelSection({ title, className, children }: { title: string; className?: string; children: ReactNode }) {
  return (
    <section aria-label={title} className={className}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** A row of buttons, given as a map from label to click handler. */
export function ButtonRow({ actions }: { actions: Record<string, () => void> }) {
  return (
    <div className="button-row">
      {Object.entries(actions).map(([label, handleClick]) => (
        <button key={label} onClick={() => handleClick()}>
          {label}
        </button>
      ))}
    </div>
  );
}

export function Switch({ label, isOn, onChange }: { label: string; isOn: boolean; onChange: (isOn: boolean) => void }) {
  return (
    <label className="setting">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
