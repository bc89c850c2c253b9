const MIN_FRAMED_WINDOW_WIDTH = 720;
const CONTROLS_ELEMENT_ID = 'preview-controls';

const FRAME_STYLES = `
  body { overflow: auto; background: #ddd3c2; color: #251a1c; font: 14px/1.4 system-ui, sans-serif; }
  #root { justify-content: center; align-items: flex-start; gap: 32px; padding: 16px; box-sizing: border-box; }
  iframe { flex: none; width: 390px; height: min(844px, 100%); border: 0; border-radius: 32px; }
  aside { width: 300px; max-height: 100%; overflow: auto; }
  fieldset, article { margin: 0 0 10px; padding: 10px; border: 0; border-radius: 14px; background: #fffdfa; }
  article { background: #f4e4e0; margin: 6px 0 0; }
  legend { float: left; width: 100%; margin-bottom: 4px; font-weight: 600; }
  label, p { display: block; clear: both; margin: 2px 0; }
  select { float: right; }
  button { margin: 2px; padding: 6px 10px; border: 0; border-radius: 14px; background: #ece4d8; cursor: pointer; }
`;

/** A phone-sized window shows the app alone; a wider one shows it in a frame beside the controls. */
export function needsPhoneFrame(): boolean {
  return window.parent === window && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH;
}

/** Loads the app in an iframe, which gives it the window size of a phone. */
export function mountPhoneFrame(): void {
  const style = Object.assign(document.createElement('style'), { textContent: FRAME_STYLES });
  const frame = Object.assign(document.createElement('iframe'), {
    src: location.href,
    title: 'App',
  });
  const controls = Object.assign(document.createElement('aside'), { id: CONTROLS_ELEMENT_ID });
  document.head.append(style);
  document.getElementById('root')?.append(frame, controls);
}

/** Called from the iframe. Returns null when the app is not framed. */
export function findControlsElement(): HTMLElement | null {
  return window.parent.document.getElementById(CONTROLS_ELEMENT_ID);
}
