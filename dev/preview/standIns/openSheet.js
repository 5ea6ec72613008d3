import { createRoot } from 'react-dom/client';

// System colours, because these sheets stand in for the phone's own.
const SHEET_STYLES = `
  dialog.sheet { color-scheme: light dark; box-sizing: border-box; width: 100%; max-width: 480px;
    margin: auto auto 0; padding: 20px 16px 24px; border: 0; border-radius: 24px 24px 0 0;
    font: 16px/22px Roboto, sans-serif; }
  dialog.sheet::backdrop { background: rgb(0 0 0 / 45%); }
  dialog.sheet form { display: grid; gap: 12px; }
  dialog.sheet :is(h2, h3, p) { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
  dialog.sheet h2 { font-size: 21px; line-height: 27px; }
  dialog.sheet h3 { font-size: 17px; }
  dialog.sheet :is(button, input) { min-height: 48px; padding: 0 12px; font: inherit; border-radius: 14px; }
  dialog.sheet input { border: 1px solid GrayText; }
  dialog.sheet button { border: 0; font-weight: 500; color: LinkText;
    background: color-mix(in srgb, LinkText 12%, Canvas); }
`;

/**
 * Shows a modal dialog named `title`. Resolves when it closes to
 * {button, fields}: the pressed button's label ('' when dismissed or aborted)
 * and the values of the named inputs in content.
 */
export const openSheet = ({ title, content, buttons, signal }) =>
  new Promise(resolve => {
    const dialog = document.createElement('dialog');
    dialog.className = 'sheet';
    dialog.ariaLabel = title;
    document.body.append(dialog);

    const showDialog = form => {
      if (form && dialog.isConnected) {
        dialog.showModal();
      }
    };
    const root = createRoot(dialog);
    root.render(
      <form method="dialog" ref={showDialog}>
        <style>{SHEET_STYLES}</style>
        <h2>{title}</h2>
        {content}
        {buttons.map(label => (
          <button key={label} value={label} formNoValidate={label === 'Cancel'}>
            {label}
          </button>
        ))}
      </form>,
    );

    const finishSheet = () => {
      const form = dialog.querySelector('form') ?? undefined;
      const fields = Object.fromEntries(new FormData(form));
      dialog.remove();
      // An abort can arrive during a React commit, when unmount is not allowed.
      queueMicrotask(() => root.unmount());
      resolve({ button: dialog.returnValue, fields });
    };
    dialog.addEventListener('close', finishSheet);
    signal?.addEventListener('abort', finishSheet);
  });
