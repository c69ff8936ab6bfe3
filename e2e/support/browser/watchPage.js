/** Runs in every frame before the app. Stands in for the two things that a browser shows outside the page. */
export function watchPage() {
  document.addEventListener('securitypolicyviolation', (event) =>
    window.tellDriver(
      'problem',
      `The content security policy blocked ${event.blockedURI} (${event.violatedDirective}).`,
    ),
  );

  window.print = () => {
    window.tellDriver('printed', { name: `${document.title}.pdf`, html: document.documentElement.outerHTML });
    window.dispatchEvent(new Event('afterprint'));
  };

  window.shownNotifications = [];
  window.Notification = class extends EventTarget {
    static permission = 'granted';
    static requestPermission = async () => 'granted';

    constructor(title, options = {}) {
      super();
      Object.assign(this, { title }, options);
      this.addEventListener('click', (event) => this.onclick?.(event));
      const place = window.shownNotifications.push(this) - 1;
      window.tellDriver('notified', { title, body: options.body, place });
    }

    close() {}
  };
}
