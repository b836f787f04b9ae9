import { devices, type Page } from '@playwright/test';

type Platform = 'ios' | 'android';
/** A method's reply, or a function of its options that gives one or throws a `nativeError`. */
type Answer = unknown;

/** An answer that rejects as a plugin does, with one of its documented codes. */
export const nativeError =
  (code: string, message = code) =>
  () => {
    throw Object.assign(new Error(message), { code });
  };

/** The plugins that the fake phone has. Preferences and Network keep their web versions. */
const DEFAULT_ANSWERS: Record<string, Answer> = {
  'App.minimizeApp': undefined,
  'Camera.getPhoto': nativeError('OS-PLUG-CAMR-0006', 'User cancelled photos app'),
  'Camera.takePhoto': nativeError('OS-PLUG-CAMR-0006'),
  'Camera.chooseFromGallery': nativeError('OS-PLUG-CAMR-0020'),
  'Geolocation.getCurrentPosition': nativeError('OS-PLUG-GLOC-0003'),
  'Haptics.impact': undefined,
  'Haptics.notification': undefined,
  'Keyboard.setAccessoryBarVisible': undefined,
  'NativeSettings.open': { status: true },
  'PushNotifications.checkPermissions': { receive: 'denied' },
  'PushNotifications.requestPermissions': { receive: 'denied' },
  'PushNotifications.createChannel': undefined,
  'PushNotifications.register': undefined,
  'PushNotifications.unregister': undefined,
  'Share.canShare': { value: true },
  'Share.share': {},
  'SocialLogin.initialize': undefined,
  'SocialLogin.login': nativeError('USER_CANCELLED'),
  'StatusBar.setStyle': undefined,
  'Toast.show': undefined,
};

/**
 * Runs the web build as a phone whose plugins are scripted and record their calls:
 *
 *     const phone = fakePhone('android', { 'Camera.takePhoto': nativeError('OS-PLUG-CAMR-0003') });
 *     const page = await openAs(cook, '/dishes/new', phone.options);
 *     await expect.poll(() => phone.calls('NativeSettings.open')).toHaveLength(1);
 *
 * Name any further method in `scripted`; one that is named nowhere rejects as unimplemented.
 */
export function fakePhone(platform: Platform, scripted: Record<string, Answer> = {}) {
  const keychain = new Map<string, string>();
  const answers = {
    ...DEFAULT_ANSWERS,
    'SecureStorage.internalGetItem': (item) => ({ data: keychain.get(item.prefixedKey) ?? null }),
    'SecureStorage.internalSetItem': (item) => void keychain.set(item.prefixedKey, item.data),
    'SecureStorage.internalRemoveItem': (item) => ({ success: keychain.delete(item.prefixedKey) }),
    ...scripted,
  };
  const calls: { name: string; options: unknown }[] = [];
  let screen: Page;

  async function answer(name: string, options: unknown) {
    calls.push({ name, options });
    try {
      const reply = answers[name];
      return { value: await (typeof reply === 'function' ? reply(options) : reply) };
    } catch ({ code, message }) {
      return { error: { code, message } };
    }
  }

  async function prepare(page: Page) {
    screen = page;
    await page.exposeFunction('callPhone', answer);
    await page.addInitScript(installBridge, { platform, methods: Object.keys(answers) });
  }

  /** Sends a plugin's event, such as `App.appUrlOpen`, once the app listens for it. */
  async function emit(event: string, data: unknown = {}) {
    await screen.waitForFunction(
      (name) => window.phoneListeners.some((l) => l.name === name),
      event,
    );
    await screen.evaluate(
      ([name, data]) => {
        for (const listener of window.phoneListeners)
          if (listener.name === name) listener.callback(data);
      },
      [event, data],
    );
  }

  return {
    /** For `openAs`. */
    options: {
      prepare,
      userAgent: devices[platform === 'ios' ? 'iPhone 15' : 'Pixel 7'].userAgent,
    },
    keychain,
    emit,
    /** The options of each call to a method, such as `Haptics.impact`. */
    calls: (name: string) => calls.filter((call) => call.name === name).map((call) => call.options),
    /** Changes what a method answers from now on. */
    script: (name: string, reply: Answer) => void (answers[name] = reply),
    /** Android's Back, which the App plugin sends both to its listeners and to the document. */
    async pressBack() {
      // Ionic starts to listen only once the page has been idle.
      await screen.waitForFunction(() => window.hearsBackButton);
      await emit('App.backButton', { canGoBack: true });
      await screen.evaluate(() => document.dispatchEvent(new Event('backbutton')));
    },
  };
}

/** Runs in the page, in place of the bridge that a native shell injects. */
function installBridge({ platform, methods }) {
  const headers = Object.entries(Object.groupBy(methods, (name) => name.split('.')[0]));
  window.phoneListeners = [];
  const listen = document.addEventListener.bind(document);
  document.addEventListener = (type, ...rest) => {
    window.hearsBackButton ||= type === 'backbutton';
    listen(type, ...rest);
  };
  window.CapacitorCustomPlatform = { name: platform };
  window.Capacitor = {
    PluginHeaders: headers.map(([plugin, names]) => ({
      name: plugin,
      methods: [
        ...names.map((name) => ({ name: name.split('.')[1], rtype: 'promise' })),
        { name: 'addListener' },
        { name: 'removeListener' },
      ],
    })),
    async nativePromise(plugin, method, options) {
      const { value, error } = await window.callPhone(`${plugin}.${method}`, options);
      if (error) throw Object.assign(new Error(error.message), error);
      return value;
    },
    nativeCallback(plugin, method, { eventName, callbackId }, callback) {
      const id = crypto.randomUUID();
      window.phoneListeners = window.phoneListeners.filter((other) => other.id !== callbackId);
      if (method === 'addListener')
        window.phoneListeners.push({ id, name: `${plugin}.${eventName}`, callback });
      return id;
    },
  };

  // `openAs` signs in as a browser does, and a phone keeps that token in its keychain instead.
  if (location.protocol !== 'http:') return;
  const prefixedKey = 'capacitor-storage_token';
  const data = JSON.parse(localStorage.getItem('CapacitorStorage.token'));
  localStorage.removeItem('CapacitorStorage.token');
  if (data) void window.callPhone('SecureStorage.internalSetItem', { prefixedKey, data });
}
