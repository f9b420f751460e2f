import type { Confirmation } from '@/device';

const DIALOG_STYLE =
  'width:260px;padding:20px;border:0;border-radius:16px;font:15px Inter_400Regular;color-scheme:light dark';
const BUTTON_STYLE =
  'width:100%;min-height:44px;margin-top:8px;border:0;border-radius:22px;font:15px Inter_600SemiBold';

function createElement(tagName: string, text: string, style: string): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  element.style.cssText = style;
  return element;
}

/** Stands in for the system's alert. */
export function showDialog({
  title,
  message = '',
  confirmLabel,
  cancelLabel = 'Cancel',
}: Confirmation): Promise<boolean> {
  const dialog = Object.assign(document.createElement('dialog'), { role: 'alertdialog', ariaLabel: title });
  dialog.style.cssText = DIALOG_STYLE;
  const confirmButton = createElement('button', confirmLabel, BUTTON_STYLE);
  const cancelButton = createElement('button', cancelLabel, BUTTON_STYLE);
  confirmButton.onclick = () => dialog.close('confirmed');
  cancelButton.onclick = () => dialog.close();
  dialog.append(
    createElement('div', title, 'font:17px Inter_600SemiBold'),
    createElement('p', message, 'margin:8px 0'),
    confirmButton,
    cancelButton,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirmed');
    };
  });
}
