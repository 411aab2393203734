.home-screen {
  background-image: linear-gradient(170deg, #3d566b, #2b3a4c 55%, #483d55);
}

.widget-frame {
  position: relative;
}

.widget-remove {
  position: absolute;
  top: -8px;
  right: -8px;
  width: 24px;
  height: 24px;
  padding: 0;
  border-radius: 50%;
  background: #1b1d2a;
}

.widget {
  padding: 8px;
  border-radius: 24px;
  color: #1b1d2a;
  font-size: 16px;
  overflow-wrap: anywhere;

  & button,
  & p {
    padding: 8px;
    background: none;
    text-align: start;
  }

  & header {
    display: grid;
    grid-template-columns: 1fr 44px;
    align-items: center;
    padding-right: 8px;
  }

  & strong {
    display: block;
    font-size: 18px;
  }

  & small {
    font: 13px Geist_600SemiBold;
  }

  & .widget-add {
    height: 44px;
    border-radius: 14px;
    background: #ffffff8c;
    font-size: 26px;
    text-align: center;
  }

  & [role="checkbox"] {
    display: grid;
    grid-template-columns: 22px 1fr;
    align-items: center;
    gap: 12px;
    padding-block: 11px;
  }

  & [aria-checked="true"] {
    color: #55586b;
    text-decoration: line-through;
  }
}

.widget-content {
  display: grid;
  align-content: start;
  width: 100%;
  max-height: 280px;
  overflow-y: auto;
  scrollbar-color: #1b1d2a40 transparent;
}

.widget-text {
  gap: 6px;
  min-height: 110px;
  white-space: pre-wrap;
}

.widget-undo {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px 8px 6px 16px;
  border-radius: 18px;
  background: #1b1d2a;
  color: #f3f5fb;
  font-size: 14px;

  & button {
    flex: none;
    font-family: Geist_600SemiBold;
  }
}

.widget-message {
  background: #141b3d;
  color: #b0b8d8;

  & button {
    display: grid;
    place-content: center;
    justify-items: center;
    gap: 8px;
    width: 100%;
    min-height: 110px;
    text-align: center;
  }
}
