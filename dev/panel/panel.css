:where(#device-panel, dialog) {
  color: #e8eaf0;
  font:
    14px/20px Geist_400Regular,
    sans-serif;

  & h2 {
    margin: 0;
    color: #c3c8d6;
    font: 13px Geist_600SemiBold;
  }

  & p {
    margin: 0;
    opacity: 0.8;
  }

  & strong {
    font: 16px/22px Geist_600SemiBold;
  }

  & time {
    font: 22px Geist_600SemiBold;
  }

  & :where(button, input, textarea) {
    padding: 7px 12px;
    border: 0;
    border-radius: 10px;
    background: #ffffff1a;
    color: inherit;
    font: inherit;
  }

  & button {
    cursor: pointer;
  }

  & button:active {
    opacity: 0.6;
  }

  & input[type="checkbox"] {
    width: 18px;
    height: 18px;
    accent-color: #93a6ff;
    vertical-align: middle;
  }
}

#device-panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  align-items: start;
  gap: 12px;
  max-width: 800px;
}

.panel-column,
.panel-column section,
.notification,
dialog form {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.panel-column section {
  padding: 16px;
  border-radius: 18px;
  background-color: #272a34;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-block: -3px;
}

.notification {
  padding: 12px;
  border-radius: 14px;
  background: #383c4a;
}

.notification-body {
  display: grid;
  padding: 0;
  background: none;
  text-align: start;
  overflow-wrap: anywhere;
}

dialog {
  box-sizing: border-box;
  width: 300px;
  margin-left: calc(var(--phone-left) + var(--phone-width) / 2 - 150px);
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: #2f333f;

  & footer {
    display: flex;
    justify-content: end;
    gap: 8px;
  }

  &::backdrop {
    background: #00000080;
  }
}
