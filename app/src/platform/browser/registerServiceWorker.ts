/** The service worker lets the app start offline. Browsers offer it on HTTPS and localhost only. */
export function registerServiceWorker(): void {
  if ('serviceWorker' in navigator) {
    window.addEventListener('load', () => void navigator.serviceWorker.register('/service-worker.js'));
  }
}
