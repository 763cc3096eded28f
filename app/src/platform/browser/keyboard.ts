import type { KeyboardFocus } from '../platform';

const DIALOG_SELECTOR = '[aria-modal="true"]';
const TOGGLE_SELECTOR = '[role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';
const CONTROL_SELECTOR = `button, input, textarea, ${TOGGLE_SELECTOR}`;

/** React Native for Web handles Space only on buttons. */
function pressToggleOnSpace(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key === ' ' && target instanceof HTMLElement && target.matches(TOGGLE_SELECTOR)) {
    event.preventDefault();
    if (!repeat) {
      target.click();
    }
  }
}

function enterDialog(): void {
  const dialog = [...document.querySelectorAll(DIALOG_SELECTOR)].at(-1);
  // On a touch screen, the keyboard would cover the dialog before it is read.
  if (!dialog || dialog.contains(document.activeElement) || !matchMedia('(pointer: fine)').matches) {
    return;
  }
  // The control at index 0 is the close button.
  const firstControl = dialog.querySelectorAll(CONTROL_SELECTOR)[1];
  if (firstControl instanceof HTMLInputElement) {
    firstControl.focus();
  }
}

export function createBrowserKeyboardFocus(): KeyboardFocus {
  const lastControlByScreen = new WeakMap<Element, HTMLElement>();

  function storeFocusedControl({ target }: FocusEvent): void {
    const screen = target instanceof HTMLButtonElement && target.closest('main');
    if (screen) {
      lastControlByScreen.set(screen, target);
    }
  }

  function enterScreen(): void {
    const screen = [...document.querySelectorAll('main')].find(
      (main) => !main.closest('[aria-hidden="true"]'),
    );
    const { activeElement } = document;
    if (!screen || screen.contains(activeElement) || document.querySelector(DIALOG_SELECTOR)) {
      return;
    }
    // The focus falls to the body when the screen that held it closes.
    const lastControl = activeElement === document.body ? lastControlByScreen.get(screen) : undefined;
    screen.tabIndex = -1;
    (lastControl?.isConnected ? lastControl : screen).focus({ preventScroll: true });
  }

  document.addEventListener('keydown', pressToggleOnSpace);
  document.addEventListener('focusin', storeFocusedControl);
  return { enterScreen, enterDialog };
}
