import { sortBy } from 'es-toolkit';

import type { Alerts } from '@/lib/services/alerts';

function appendElement<Tag extends keyof HTMLElementTagNameMap>(
  parent: HTMLElement,
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElement {
  return parent.appendChild(Object.assign(document.createElement(tag), properties));
}

/** Stands in for the system alert. public/preview.css styles it. */
export const domAlerts: Alerts = {
  showAlert: ({ title, message = '', buttons }) =>
    new Promise((resolve) => {
      const backdrop = appendElement(document.body, 'div', { className: 'alert-backdrop' });
      const dialog = appendElement(backdrop, 'div', {
        className: 'alert',
        role: 'alertdialog',
        ariaLabel: title,
      });
      appendElement(dialog, 'h2', { textContent: title });
      appendElement(dialog, 'p', { textContent: message });

      for (const { label, value, style = '' } of sortBy(buttons, [
        ({ style }) => style === 'cancel',
      ])) {
        appendElement(dialog, 'button', {
          textContent: label,
          className: style,
          onclick() {
            backdrop.remove();
            resolve(value);
          },
        });
      }
    }),
};
